import { z } from 'zod';
import { photoItemSchema } from './photos';
import { catalogEditionSchema, proposalSchema } from './proposals';

const proposalItemSchema = z.object({
  kind: z.literal('proposal'),
  id: z.string(),
  /** A policy edit's `before` is the plan as it stands, and `after` what approving would make it. */
  proposal: proposalSchema,
  /** What the catalog now says of a proposed edition's ISBN. */
  listedEdition: catalogEditionSchema.nullable(),
  /** Why it can no longer be approved. */
  obstacle: z.string().nullable(),
});
export type ProposalItem = z.output<typeof proposalItemSchema>;

/** One member for each of the server's queue sources. */
const queueItemSchema = z.discriminatedUnion('kind', [proposalItemSchema, photoItemSchema]);
export type QueueItem = z.output<typeof queueItemSchema>;

export const moderationQueueSchema = z.object({
  items: z.array(queueItemSchema),
  /** Above the number of items when the queue is longer than one reply. */
  total: z.int(),
});
export type ModerationQueue = z.output<typeof moderationQueueSchema>;
