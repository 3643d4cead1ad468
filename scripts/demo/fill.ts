import { addDays, type Clock, today } from '@bookbox/rules';
import { type Face, FACES, SETTINGS_ID } from '@bookbox/schemas';
import { findOrCreateUser, setStanding } from '../../apps/server/src/account/users';
import { listEdition } from '../../apps/server/src/catalog/editions';
import { waitingPhotos } from '../../apps/server/src/photos/queue';
import { receiveUpload } from '../../apps/server/src/photos/uploads';
import { recordStore } from '../../apps/server/src/records/store';
import { seedRecords } from '../../apps/server/src/records/writer';
import type { Services } from '../../apps/server/src/services';
import { bookChanges, editionOf, libraryChanges } from './books';
import { DEMO_BOXES } from './boxes';
import { catalogRecords, queuedProposals, saleProposal, waitChange } from './community';
import { drawFace } from './faces';
import { preorderChanges, reviewChanges, UNOWNED } from './purchases';
import { put } from './records';
import { subscriptionChanges } from './subscriptions';

export interface DemoSize {
  books: number;
  /** How many of the first books have all seven photos. */
  photographed: number;
}

/** The demo account owns this book, and sees another reader's photos of it. */
const SHARED_BOOK = 9;

/** In the ISBN catalog, but not in the library: something to scan or type. */
export const BOOK_TO_FIND = editionOf(UNOWNED + 20);

async function photograph(
  services: Services,
  owner: string,
  book: number,
  faces: readonly Face[],
  creditName = '',
): Promise<void> {
  const pictures = await Promise.all(faces.map((face) => drawFace(book, face)));
  for (const [index, face] of faces.entries()) {
    const storageKey = await receiveUpload(services, owner, pictures[index]!, undefined);
    const shared = creditName !== '';
    // The server puts the upload's own size in place of this one.
    const photo = { copyId: `copy-${book}`, face, storageKey, width: 1, height: 1 };
    seedRecords(services, owner, [
      put('photos', `photo-${book}-${face}`, { ...photo, shared, creditName }),
    ]);
  }
}

async function addOtherReaders(services: Services, clock: Clock): Promise<void> {
  const reader = (n: number): string => findOrCreateUser(services, `other${n}@example.com`).id;
  for (let n = 0; n < 6; n++) {
    seedRecords(services, reader(n), [waitChange(clock, 200 + n * 17, 40 + n)]);
  }
  const sharer = reader(0);
  const books = [SHARED_BOOK, SHARED_BOOK + 2].flatMap((n) => bookChanges(n, clock));
  seedRecords(services, sharer, [...books, ...queuedProposals(clock)]);
  await photograph(services, sharer, SHARED_BOOK, FACES, 'A Demo Bookworm');
  for (const photo of waitingPhotos(services)) photo.decide({ status: 'approved', reason: '' });
  await photograph(services, sharer, SHARED_BOOK + 2, ['jacket_front'], 'A Demo Bookworm');
}

/**
 * Fills an empty account, and the catalog around it, with made-up records dated from the server's
 * today in `zone`. The account becomes a member and a maintainer, so that every screen opens.
 */
export async function fillDemo(
  services: Services,
  userId: string,
  zone: string,
  { books, photographed }: DemoSize = { books: 60, photographed: SHARED_BOOK },
): Promise<void> {
  const clock = { now: services.now(), zone };
  for (const record of catalogRecords(clock)) recordStore(services).putShared(...record);
  listEdition(services.db, { ...BOOK_TO_FIND, edition: 'Demo edition' });
  await addOtherReaders(services, clock);

  setStanding(services, userId, { memberUntil: addDays(today(clock), 400) });
  seedRecords(services, userId, [
    put('settings', SETTINGS_ID, { currency: 'GBP' }),
    ...DEMO_BOXES.flatMap((box) => subscriptionChanges(box, clock)),
    ...libraryChanges(books, clock),
    ...preorderChanges(clock),
    ...reviewChanges(),
    put('watches', 'sale-0', { saleEventId: 'sale-0' }),
    waitChange(clock, 96),
    saleProposal(clock),
  ]);
  // Only now, since a maintainer's proposal would not have waited in the queue.
  setStanding(services, userId, { role: 'maintainer' });
  for (let book = 0; book < photographed; book++) await photograph(services, userId, book, FACES);
}
