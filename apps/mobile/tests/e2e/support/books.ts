import type { Change, Fields } from '@bookbox/schemas';

/** The changes that seed one copy, whose id is `id`, with an edition of its own. */
export function book(
  id: string,
  edition: Partial<Fields<'editions'>>,
  copy: Partial<Fields<'copies'>> = {},
): Change[] {
  return [
    { op: 'put', kind: 'editions', id: `${id}-edition`, fields: edition },
    { op: 'put', kind: 'copies', id, fields: { editionId: `${id}-edition`, ...copy } },
  ];
}

const salt = { title: 'The Salt Crown', author: 'Mara Quill', seriesId: 'tide', seriesIndex: 1 };

/** Two copies of one ISBN with different badges, an imported book, and a plain one. */
export const SMALL_LIBRARY: Change[] = [
  { op: 'put', kind: 'shelves', id: 'top', fields: { name: 'Top shelf' } },
  { op: 'put', kind: 'series', id: 'tide', fields: { name: 'Tidewater' } },
  ...book(
    'special',
    { ...salt, isbn: '9780316000017', boxName: 'OwlCrate' },
    {
      signed: true,
      signedKind: 'tipped_in',
      numbered: '42 of 500',
      sprayedEdges: true,
      shelfIds: ['top'],
    },
  ),
  ...book('trade', { ...salt, isbn: '9780316000017' }, { signed: true, read: true }),
  ...book(
    'moths',
    { ...salt, title: 'A Map of Moths', seriesIndex: 0.5, isbn: '9780553000023' },
    { owned: false, imported: { batchId: 'first', source: 'goodreads', status: 'to-read' } },
  ),
  ...book('summer', { title: 'Été à l’envers', author: 'Zoë Brontë' }),
];
