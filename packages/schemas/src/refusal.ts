import { z } from 'zod';

/** The body of every 4xx and 5xx reply. `message` is a sentence that can be shown to the user. */
export const refusalSchema = z.object({ code: z.string(), message: z.string() });
export type RefusalBody = z.output<typeof refusalSchema>;
