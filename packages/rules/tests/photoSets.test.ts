import { type Face, FACES, photoSchema } from '@bookbox/schemas';
import { expect, test } from 'vitest';
import { coverPhoto, faceToResume, indexPhotos, sharingStatus } from '../src';

const photo = (id: string, fields = {}) => ({
  id,
  ...photoSchema.parse({ copyId: 'copy', face: 'bare_front', width: 2, height: 3, ...fields }),
});

test('of two photos of a face the later shows, in whichever order they arrived', () => {
  const earlier = photo('z', { takenAt: '2027-01-01T10:00:00.000Z' });
  const later = photo('a', { takenAt: '2027-01-01T11:00:00.000Z' });
  for (const photos of [
    [earlier, later],
    [later, earlier],
  ]) {
    expect(indexPhotos(photos).get('copy')).toEqual({ bare_front: later });
  }
});

test('the cover is the jacket, or the board of a book without one', () => {
  expect(coverPhoto({ bare_front: 'board', jacket_front: 'jacket' })).toBe('jacket');
  expect(coverPhoto({ bare_front: 'board', jacket_back: 'back' })).toBe('board');
});

test.each<[readonly Face[], Face]>([
  [[], 'jacket_front'],
  [['bare_front'], 'bare_spine'],
  [['jacket_front', 'top_edge'], 'jacket_spine'],
  [FACES, 'jacket_front'],
])('with %j taken, capture resumes at %s', (taken, next) => {
  expect(faceToResume(Object.fromEntries(taken.map((face) => [face, true])))).toBe(next);
});

test('a change of mind shows before the server has answered', () => {
  expect(sharingStatus(photo('a', { shared: true }))).toBe('pending');
  expect(sharingStatus(photo('a', { shared: false, reviewStatus: 'approved' }))).toBe('private');
});
