import type { QueueItem } from '@bookbox/schemas';
import type { Services } from '../services';

export interface Verdict {
  status: 'approved' | 'rejected';
  /** Told to the sender of what was rejected. May be empty. */
  reason: string;
}

/** Something that waits for a maintainer. */
export interface Waiting {
  /** Unique across sources. It must change if what the maintainer was shown does. */
  id: string;
  describe(): QueueItem;
  /** Runs in a transaction, which a thrown `Refusal` undoes. */
  decide(verdict: Verdict): void;
}

/** Lists what is waiting, oldest first. */
export type QueueSource = (services: Services) => Waiting[];
