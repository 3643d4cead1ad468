import { waitingProposals } from '../catalog/proposals';
import { waitingPhotos } from '../photos/queue';
import type { QueueSource } from './source';

// prettier-ignore
export const queueSources: QueueSource[] = [
  waitingProposals,
  waitingPhotos,
];
