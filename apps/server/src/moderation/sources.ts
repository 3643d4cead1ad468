import { waitingProposals } from '../catalog/proposals';
import type { QueueSource } from './source';

// prettier-ignore
export const queueSources: QueueSource[] = [
  waitingProposals,
];
