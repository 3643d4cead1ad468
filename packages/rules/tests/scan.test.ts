import { copySchema, editionSchema, ownSchemas } from '@bookbox/schemas';
import { describe, expect, test } from 'vitest';
import {
  batchChanges,
  indexDuplicates,
  lookUpChanges,
  reviewBatch,
  Sightings,
  typedScanSchema,
} from '../src';

const [A, B, UPC] = ['9780735200449', '9798833029008', '0078073003501'];
const ORCHARD = { title: 'The Glass Orchard', author: 'Ines Varga', boxId: null, boxName: '' };

const edition = (fields, id = 'edition') => ({ id, ...editionSchema.parse(fields) });
const book = (fields, copy = {}) => ({
  edition: edition(fields),
  copy: { id: 'copy', ...copySchema.parse({ editionId: 'edition', ...copy }) },
});

describe('sightings', () => {
  const scans = (...frames) => {
    const sightings = new Sightings();
    return frames.filter(([code, at, reader = 'own']) => sightings.confirms(reader, code, at));
  };

  test('one frame is never enough, nor are two far apart', () => {
    expect(scans([A, 0], [B, 100], [A, 9000])).toEqual([]);
  });

  test('two readers do not confirm each other, and do not both report', () => {
    const frames = [
      [A, 0],
      [A, 0, 'system'],
      [A, 30, 'system'],
      [A, 200],
    ];
    expect(scans(...frames)).toEqual([frames[2]]);
  });

  test('a book held in view is reported once, and again after it has left', () => {
    const held = Array.from({ length: 60 }, (_, second) => [A, second * 1000]);
    expect(scans(...held, [A, 70_000], [A, 70_100])).toEqual([
      [A, 1000],
      [A, 70_100],
    ]);
  });

  test('the next book needs no pause', () => {
    expect(scans([A, 0], [A, 100], [B, 200], [A, 250], [B, 300])).toEqual([
      [A, 100],
      [B, 300],
    ]);
  });

  test('a shop code is reported alone, but not beside an ISBN', () => {
    expect(scans([UPC, 0], [UPC, 100])).toEqual([[UPC, 100]]);
    expect(scans([A, 0], [A, 100], [UPC, 200], [UPC, 300])).toEqual([[A, 100]]);
  });
});

describe('a batch', () => {
  function save(books, all = {}, library = []) {
    let ids = 0;
    const stamp = { newId: () => `new${ids++}`, now: '2027-01-20T12:00:00.000Z' };
    const entries = reviewBatch({ books, all }, indexDuplicates(library));
    const changes = batchChanges(
      entries,
      new Map([
        ['top', {}],
        ['tbr', {}],
      ]),
      stamp,
    );
    for (const { id, kind, fields } of changes)
      if (id.startsWith('new')) ownSchemas[kind].parse(fields);
    const of = (kind) =>
      changes.filter((change) => change.kind === kind).map(({ id, fields }) => ({ id, ...fields }));
    return { copies: of('copies'), editions: of('editions') };
  }

  test('is saved in the order scanned, and a book’s own choices beat those for all', () => {
    const box = { boxId: null, boxName: 'OwlCrate' };
    const { copies, editions } = save(
      [
        { id: '2', isbn: B, own: { signed: false } },
        { id: '1', isbn: A, found: ORCHARD },
      ],
      { box, signed: true, signedKind: 'bookplate', shelfIds: ['top', 'deleted'] },
    );
    expect(editions).toMatchObject([
      { isbn: A, ...ORCHARD, ...box },
      { isbn: B, title: '', ...box },
    ]);
    expect(copies).toMatchObject([
      { signed: true, signedKind: 'bookplate', shelfIds: ['top'], acquiredVia: 'box' },
      { signed: false, signedKind: null },
    ]);
    expect(copies[0].addedAt < copies[1].addedAt).toBe(true);
  });

  test('leaves out what is owned, by ISBN or by title and box, unless asked', () => {
    const box = { boxId: null, boxName: 'OwlCrate' };
    const library = [book({ ...ORCHARD, ...box, isbn: A, seriesId: 'glass' })];
    const books = [
      { id: '1', isbn: A },
      { id: '2', isbn: B, found: ORCHARD },
    ];
    expect(save(books, { box }, library).copies).toEqual([]);
    expect(save([{ ...books[0], isExtra: true }], {}, library).editions).toMatchObject([
      { ...ORCHARD, ...box, seriesId: 'glass' },
    ]);
  });

  test('marks an imported row as owned once, keeping its shelves and title', () => {
    const library = [
      book({ title: 'Glass Orchard', isbn: A }, { owned: false, shelfIds: ['tbr'] }),
    ];
    const books = [
      { id: '2', isbn: A, isExtra: true },
      { id: '1', isbn: A, found: ORCHARD },
    ];
    const { copies, editions } = save(books, { shelfIds: ['top'] }, library);
    expect(copies.filter(({ id }) => id === 'copy')).toMatchObject([
      { owned: true, shelfIds: ['tbr', 'top'] },
    ]);
    expect(copies).toHaveLength(2);
    expect(editions).toMatchObject([{ title: 'Glass Orchard' }]);
  });
});

test('a late look-up fills only what is empty, and yields to an edit elsewhere', () => {
  const editions = [
    edition({ isbn: A, title: '', author: 'I. Varga', boxName: 'Mine' }, 'waiting'),
    edition({ isbn: A, title: 'Typed' }),
    edition({ isbn: B, title: '' }),
  ];
  expect(
    lookUpChanges(
      editions,
      new Map([
        [A, ORCHARD],
        [B, null],
      ]),
    ),
  ).toEqual([
    {
      op: 'put',
      kind: 'editions',
      id: 'waiting',
      fields: { title: ORCHARD.title, author: 'I. Varga' },
      onlyIf: { isbn: A, title: '', author: 'I. Varga', boxName: 'Mine' },
    },
  ]);
});

test('a typed ISBN is required, and becomes its 13-digit form', () => {
  expect(typedScanSchema.parse({ isbn: '014023666x' })).toEqual({ isbn: '9780140236668' });
  expect(typedScanSchema.safeParse({ isbn: ' ' }).error.issues[0].message).toMatch(/10 or 13/);
});
