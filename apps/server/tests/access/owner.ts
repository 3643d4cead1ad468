import type { Caller } from '../support';
import { putPhoto, upload } from '../support/photos';

/** In every record below that has text, so that a leak of one can be seen. */
export const PRIVATE = 'Kept-to-herself';

const price = { price: 2500, currency: 'GBP' };
const sale = {
  name: PRIVATE,
  kind: 'drop',
  startsAt: '2027-03-01T10:00:00Z',
  url: 'https://a.example',
};

/** One record of each kind that a user can own, by route, parents first. */
export const OWN_RECORDS = {
  settings: { id: 'me', currency: 'GBP' },
  subscriptions: { id: 'box', name: PRIVATE, ...price, billingDay: 5, startedAt: '2027-01-01' },
  cycles: { id: 'box:2027-01', subscriptionId: 'box', month: '2027-01', note: PRIVATE },
  reviews: { id: 'box', subscriptionId: 'box', measures: ['cost'] },
  editions: { id: 'edition', isbn: '9780306406157', title: PRIVATE },
  copies: { id: 'copy', editionId: 'edition', numbered: PRIVATE },
  photos: {
    id: 'photo',
    copyId: 'copy',
    face: 'fore_edge',
    width: 1,
    height: 1,
    creditName: PRIVATE,
  },
  shelves: { id: 'shelf', name: PRIVATE },
  series: { id: 'series', name: PRIVATE },
  preorders: { id: 'preorder', editionId: 'edition', store: PRIVATE, status: 'ordered', ...price },
  watches: { id: 'watch', saleEventId: PRIVATE },
  waitlists: { id: 'wait', name: PRIVATE, joinedAt: '2026-01-01' },
  proposals: { id: 'proposal', change: { type: 'sale', sale } },
};

/** Gives a member all of those records. Resolves to the photo's storage key. */
export async function fillAccount(member: Caller) {
  const { photos, ...others } = OWN_RECORDS;
  for (const [route, record] of Object.entries(others)) {
    const { status, body } = await member.post(`/${route}`, record);
    if (status !== 201) throw new Error(`${route}: ${body.message}`);
  }
  const storageKey = (await upload(member)).body.storageKey!;
  const refusal = await putPhoto(member, photos.id, { ...photos, storageKey });
  if (refusal) throw new Error(refusal);
  return storageKey;
}

/** All that the user's devices would be sent. */
export async function recordsOf(user: Caller) {
  const { records, deleted } = (await user.get('/sync/changes')).body;
  return { records, deleted };
}
