import { z } from 'zod';
import { numberingSchema } from './numbering';
import {
  idSchema,
  instantSchema,
  optionalTextSchema,
  TEXT_LIMITS,
  textSchema,
  wholeNumberSchema,
} from './primitives';

export const isbn13Schema = z.string().regex(/^97[89]\d{10}$/, 'Not an ISBN-13');

export const SIGNED_KINDS = ['hand', 'tipped_in', 'bookplate', 'printed'] as const;
export const EDGE_KINDS = ['solid', 'stencilled', 'printed', 'gilded'] as const;
export const DISPLAYS = ['spine', 'edges'] as const;
export const IMPORT_SOURCES = ['goodreads', 'storygraph', 'csv'] as const;
export type ImportSource = (typeof IMPORT_SOURCES)[number];

export const editionSchema = z.object({
  isbn: isbn13Schema.nullable().default(null),
  /** Empty while a scanned ISBN waits for its look-up. */
  title: optionalTextSchema(TEXT_LIMITS.title),
  author: optionalTextSchema(TEXT_LIMITS.title).default(''),
  seriesId: idSchema.nullable().default(null),
  seriesIndex: z.number().min(0).max(100_000).nullable().default(null),
  /** A catalog box's id, or the subscription's id for a private box. */
  boxId: idSchema.nullable().default(null),
  /** Kept here, so that the edition outlives its subscription. */
  boxName: optionalTextSchema().default(''),
});

export const badgesSchema = z.object({
  signed: z.boolean().default(false),
  signedKind: z.enum(SIGNED_KINDS).nullable().default(null),
  /** Null when not numbered; empty when numbered, with the number not recorded. */
  numbered: numberingSchema.nullable().default(null),
  sprayedEdges: z.boolean().default(false),
  edgeKind: z.enum(EDGE_KINDS).nullable().default(null),
});
export type Badges = z.output<typeof badgesSchema>;

export const MAX_SHELVES_PER_COPY = 200;

export const copySchema = z.object({
  editionId: idSchema,
  ...badgesSchema.shape,
  read: z.boolean().default(false),
  shelfIds: z.array(idSchema).max(MAX_SHELVES_PER_COPY).default([]),
  /** Text, since there is always another text between two, so a move is one edit. Null until then. */
  shelfOrder: z
    .string()
    .max(2000, 'Too many books have been moved into this gap. Choose another place.')
    .regex(/^[ -~]+$/, 'Use printable ASCII')
    .nullable()
    .default(null),
  display: z.enum(DISPLAYS).default('spine'),
  acquiredVia: z.enum(['box', 'preorder', 'other']).default('other'),
  addedAt: instantSchema.nullable().default(null),
  /** False for an imported row that neither the file nor the user has marked as owned. */
  owned: z.boolean().default(true),
  imported: z
    .object({
      /** Shared by the rows of one import, so that it can be undone. */
      batchId: idSchema,
      source: z.enum(IMPORT_SOURCES),
      /** The tracker's own word, such as `to-read`. */
      status: optionalTextSchema(),
    })
    .nullable()
    .default(null),
});

export const shelfSchema = z.object({
  name: textSchema(),
  /** The import that made it, if one did. */
  importBatchId: idSchema.nullable().default(null),
});

export const seriesSchema = shelfSchema.extend({
  total: wholeNumberSchema(1, 10_000).nullable().default(null),
});
