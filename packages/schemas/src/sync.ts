import { z } from 'zod';
import { accountSchema } from './account';
import { type AnyRow, OWN_KINDS } from './changes';
import { idSchema } from './primitives';

/** The most changes in one push. */
export const PUSH_LIMIT = 2000;

const fieldsSchema = z.record(z.string(), z.unknown());
const target = { kind: z.enum(OWN_KINDS), id: idSchema };

/** A `Change` as it travels. Its fields are checked against its kind when it is applied. */
const editSchema = z.discriminatedUnion('op', [
  z.object({
    op: z.literal('put'),
    ...target,
    fields: fieldsSchema,
    onlyIf: fieldsSchema.optional(),
  }),
  z.object({ op: z.literal('delete'), ...target }),
]);
export type Edit = z.output<typeof editSchema>;

/** Changes saved together. Times are milliseconds since the epoch. */
const editBatchSchema = z.object({
  /** Random. The server applies each id once. */
  id: idSchema,
  /** By the device's clock. */
  madeAt: z.int(),
  /** The `time` of the last pull before the edit, which therefore beats all that it had seen. */
  after: z.int(),
  changes: z.array(editSchema).min(1).max(PUSH_LIMIT),
});
export type EditBatch = z.output<typeof editBatchSchema>;

export const pushSchema = z.object({
  /** By the device's clock. Only the distance from each `madeAt` counts. */
  sentAt: z.int(),
  /** The `stamp` of this device's last push, so that its own edits keep their order. */
  notBefore: z.int().default(0),
  batches: z
    .array(editBatchSchema)
    .refine(
      (batches) => batches.reduce((sum, { changes }) => sum + changes.length, 0) <= PUSH_LIMIT,
      `Send at most ${PUSH_LIMIT} changes at a time`,
    ),
});
export type Push = z.output<typeof pushSchema>;

export const pushReplySchema = z.object({
  stamp: z.int(),
  /** Each of these changes was dropped. The rest of its batch stands. */
  rejected: z.array(z.object({ batchId: idSchema, ...target, message: z.string() })),
});
export type PushReply = z.output<typeof pushReplySchema>;

/** The server validated each row when it was written; doing so again would slow a first pull. */
const rowsSchema = z.custom<AnyRow[]>(Array.isArray).meta({ type: 'array' });

export const changePageSchema = z.object({
  /** Give this to the next pull. */
  cursor: z.string(),
  more: z.boolean(),
  /** The page starts from nothing: the cursor was absent, or from before a restore. */
  reset: z.boolean(),
  time: z.int(),
  account: accountSchema,
  /** By kind. */
  records: z.record(z.string(), rowsSchema),
  deleted: z.record(z.string(), z.array(z.string())),
});
export type ChangePage = z.output<typeof changePageSchema>;
