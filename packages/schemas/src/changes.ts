import { z } from 'zod';
import { SETTINGS_ID } from './account';
import { idSchema } from './primitives';
import { ownSchemas, type OwnKind, type RecordKind, recordSchemas } from './records';
import { cycleId } from './subscriptions';

/** A record's fields, where the code serves every kind alike. */
export type AnyFields = Record<string, unknown>;
export type AnyRow = AnyFields & { id: string };

export const OWN_KINDS = Object.keys(ownSchemas) as OwnKind[];

/** These need their parent to exist, and are deleted with it. */
export const PARENTS: Partial<Record<RecordKind, { kind: OwnKind; field: string }>> = {
  cycles: { kind: 'subscriptions', field: 'subscriptionId' },
  reviews: { kind: 'subscriptions', field: 'subscriptionId' },
  photos: { kind: 'copies', field: 'copyId' },
};

/** Kinds whose id follows from their fields, so that two devices make the same record. */
export const DERIVED_IDS: Partial<Record<RecordKind, (fields: AnyFields) => string>> = {
  settings: () => SETTINGS_ID,
  cycles: ({ subscriptionId, month }) => cycleId(String(subscriptionId), String(month)),
  reviews: ({ subscriptionId }) => String(subscriptionId),
};

const RECORD_LIMITS: Partial<Record<OwnKind, number>> = {
  subscriptions: 500,
  shelves: 1000,
  waitlists: 500,
  reviews: 500,
};

/** Why one user cannot have `count` records of this kind, or undefined when they can. */
export function overLimit(kind: OwnKind, count: number): string | undefined {
  const limit = RECORD_LIMITS[kind] ?? 200_000;
  return count > limit ? `An account holds at most ${limit} ${kind}.` : undefined;
}

interface Blueprint {
  defaults: AnyFields;
  required: string[];
}
const blueprints = new Map<RecordKind, Blueprint>();

/** What a new record of this kind starts with, and the fields that it must be given. */
export function blueprintOf(kind: RecordKind): Blueprint {
  let blueprint = blueprints.get(kind);
  if (!blueprint) {
    blueprint = { defaults: {}, required: [] };
    for (const [field, schema] of Object.entries(recordSchemas[kind].shape)) {
      const { success, data } = z.safeParse(schema, undefined);
      if (!success) blueprint.required.push(field);
      else if (data !== undefined) blueprint.defaults[field] = data;
    }
    blueprints.set(kind, blueprint);
  }
  return blueprint;
}

export type CheckedPut = { problem: string } | { row: AnyRow; patch: AnyFields };

/**
 * Validates `fields` as part of the whole record. `patch` has the given fields and no others:
 * a default must never travel as an edit, or it would overwrite another device's value.
 */
export function checkPut(
  kind: RecordKind,
  id: string,
  current: AnyFields | undefined,
  fields: AnyFields,
): CheckedPut {
  if (!idSchema.safeParse(id).success) return { problem: 'id: Not a valid id' };
  const schema: z.ZodObject = recordSchemas[kind];
  const given = Object.keys(schema.shape).filter((field) => fields[field] !== undefined);
  const { data, error } = schema.safeParse({ ...current, ...pickFields(fields, given) });
  if (error) {
    const [issue] = error.issues;
    return { problem: `${issue?.path.join('.')}: ${issue?.message}` };
  }
  const derived = DERIVED_IDS[kind]?.(data) ?? id;
  if (derived !== id) return { problem: `id: This record’s id must be ${derived}` };
  return { row: { id, ...data }, patch: pickFields(data, given) };
}

export function pickFields(fields: AnyFields, names: readonly string[]): AnyFields {
  const picked: AnyFields = {};
  for (const name of names) picked[name] = fields[name];
  return picked;
}

/** Whether the record has each of these values. */
export function hasValues(record: AnyFields, values: AnyFields): boolean {
  return Object.keys(values).every(
    (field) =>
      record[field] === values[field] ||
      JSON.stringify(record[field]) === JSON.stringify(values[field]),
  );
}
