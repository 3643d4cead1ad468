import { expect, test } from 'vitest';
import {
  type BookFilter,
  countByGroup,
  filterBooks,
  NO_FILTER,
  seriesProgress,
  sortBooks,
} from '../../src';
import { memoryLibrary } from './records';

const { add, save, books, records } = memoryLibrary();
save([{ op: 'put', kind: 'series', id: 'tide', fields: { name: 'Tidewater' } }]);
const salt = { title: 'The Salt Crown', author: 'Mara Quill', seriesId: 'tide', seriesIndex: 1 };
add({ ...salt, isbn: '9780316000017' }, { signed: true, sprayedEdges: true, shelfIds: ['top'] });
add({ ...salt, boxName: 'OwlCrate' }, { signed: true, read: true });
add({ ...salt, title: 'Moths', seriesIndex: 0.5 }, { owned: false, shelfIds: ['low'] });
add({ title: 'Été à l’envers', author: 'Zoë Brontë' }, { numbered: '', shelfIds: ['top'] });

const series = new Map(records.series.map((row) => [row.id, row]));
const filtered = (filter: Partial<BookFilter>) =>
  filterBooks(books(), { ...NO_FILTER, ...filter }, series);

test.each([
  ['ETE bronte', 1],
  ['quill salt', 2],
  ['tidewater', 3],
  ['owl crate', 1],
  ['0-316-00001-9', 1],
  ['  ', 4],
  ['(.*', 0],
])('searching for “%s” finds %i', (search, count) =>
  expect(filtered({ search }).books).toHaveLength(count),
);

test('filters combine, and each count is what choosing it would show', () => {
  const result = filtered({ badges: ['signed'], shelfId: 'top' });
  expect(result.books).toHaveLength(1);
  expect(result.badgeCounts).toEqual({ signed: 1, numbered: 0, sprayedEdges: 1 });
  expect([...countByGroup(books(), 'shelves')]).toEqual([
    ['top', 2],
    ['low', 1],
  ]);
  expect(countByGroup(filtered({ shelfId: 'top' }).books, 'series').get('tide')).toBe(1);
});

test('titles sort without their article or accents', () => {
  expect(sortBooks(books(), 'title').map(({ edition }) => edition.title[0])).toEqual([
    'É',
    'M',
    'T',
    'T',
  ]);
});

test('a series counts two editions of one volume once', () => {
  expect(seriesProgress(records.series, books())).toMatchObject([
    { series: { total: null }, owned: 2, read: 1, unconfirmed: 1 },
  ]);
});
