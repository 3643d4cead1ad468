import { type Account, refusalSchema } from '@bookbox/schemas';
import type { OpenAPIHono } from '@hono/zod-openapi';
import type { MiddlewareHandler } from 'hono';
import type { z } from 'zod';

export interface ApiEnv {
  Variables: { account: Account };
}
export type Api = OpenAPIHono<ApiEnv>;
export type Guard = MiddlewareHandler<ApiEnv>;

interface Json<Schema> {
  description: string;
  content: { 'application/json': { schema: Schema } };
}

function json<Schema>(schema: Schema, description: string): Json<Schema> {
  return { description, content: { 'application/json': { schema } } };
}

const refusal = json(refusalSchema, 'Refused, with the reason');

/** A route's `request`. */
export function jsonBody<Schema extends z.ZodType>(
  schema: Schema,
): { body: Json<Schema> & { required: true } } {
  return { body: { ...json(schema, 'JSON'), required: true } };
}

/** A route's `responses`. */
export function jsonReply<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): { 200: Json<Schema>; '4XX': typeof refusal } {
  return { 200: json(schema, description), '4XX': refusal };
}

export function emptyReply(description: string): {
  204: { description: string };
  '4XX': typeof refusal;
} {
  return { 204: { description }, '4XX': refusal };
}
