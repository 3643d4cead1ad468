import { type Clock, DAY_MS, parseIsbn } from '@bookbox/rules';
import { type Change, EDGE_KINDS, type Fields, SIGNED_KINDS } from '@bookbox/schemas';
import { DEMO_BOXES } from './boxes';
import { nth, put } from './records';

const FIRST_TITLES = [
  'The Moon Is Overdue',
  'A Tide of Teaspoons',
  'The Lighthouse Sulks',
  'Nine Polite Wolves',
  'The Second-Best Sun',
  'Salt for the Sea King’s Soup',
  'A Map of Lost Socks',
  'The Comet’s Day Off',
  'Thirteen Uphill Rivers',
  'The Apologetic Volcano',
  'The Exceedingly Long and Mostly True Account of a Goose Who Would Be Queen',
];
const MOODS = 'Reluctant Clockwork Borrowed Upside-Down Whispering Forgetful Unlicensed'.split(' ');
const HEROES = 'Badger Archivist Teapot Heron Wyvern Umbrella Turnip Ferryman Oracle Owl'.split(
  ' ',
);
const PLACES = 'Nowhere Fogmarket Elsewhen Underhedge Tuesday Mothgate Yonder'.split(' ');
const ENDINGS = ['', ' Returns', ' Regrets It'];
const AUTHORS = [
  'Lady Flyleaf',
  'A. N. Inkpot',
  'Professor Dogear',
  'The Brothers Folio',
  'Q. Colophon',
  'Madame Errata',
  'Captain Footnote',
];
const SHELVES = ['Favourites', 'Edges out', 'To sell on'];
const SERIES = [
  { name: 'The Overdue Sky', total: 3, books: [0, 7] },
  { name: 'Cutlery of the Deep', total: 3, books: [1, 8, 15] },
  { name: 'The Underhedge Papers', total: 7, books: [2, 9, 16, 23] },
];

function titleOf(n: number): string {
  const place = Math.floor(n / (MOODS.length * HEROES.length));
  const ending = nth(ENDINGS, Math.floor(place / PLACES.length));
  return (
    FIRST_TITLES[n] ??
    `The ${nth(MOODS, n)} ${nth(HEROES, n)} of ${nth(PLACES, n + place)}${ending}`
  );
}

/** In the group 979-9, which is given to no country, so it is no real book's. */
function isbnOf(n: number): string {
  const body = 979_900_000_000 + n;
  return [...'0123456789'].map((check) => `${body}${check}`).find(parseIsbn)!;
}

export type DemoEdition = Fields<'editions'> & { isbn: string };

/** Made up, and different for each of the first 1,470 numbers. */
export function editionOf(n: number): DemoEdition {
  const box = n % 10 < 8 ? nth(DEMO_BOXES, n % 10) : undefined;
  const series = SERIES.findIndex(({ books }) => books.includes(n));
  return {
    isbn: isbnOf(n),
    title: titleOf(n),
    author: nth(AUTHORS, n),
    seriesId: series < 0 ? null : `series-${series}`,
    seriesIndex: series < 0 ? null : nth(SERIES, series).books.indexOf(n) + 1,
    boxId: box?.id ?? null,
    boxName: box?.name ?? '',
  };
}

/** Copy `copy-n` of edition `edition-n`. */
export function bookChanges(n: number, clock: Clock): Change[] {
  const edition = editionOf(n);
  const signed = n % 3 !== 2;
  const sprayedEdges = n < 9 || n % 4 < 2;
  return [
    put('editions', `edition-${n}`, edition),
    put('copies', `copy-${n}`, {
      editionId: `edition-${n}`,
      signed,
      signedKind: signed ? nth(SIGNED_KINDS, n % 3) : null,
      numbered: n % 5 === 0 ? `${42 + (n % 450)}/500` : null,
      sprayedEdges,
      edgeKind: sprayedEdges ? nth(EDGE_KINDS, n < 9 ? 1 : n) : null,
      read: n % 5 < 2,
      shelfOrder: String(1000 + n),
      shelfIds: [n < 12 && 'shelf-0', n < 9 && 'shelf-1', n % 11 === 10 && 'shelf-2'].filter(
        (id) => id !== false,
      ),
      display: n < 9 && n % 3 !== 0 ? 'edges' : 'spine',
      acquiredVia: edition.boxId ? 'box' : 'other',
      addedAt: new Date(clock.now - (n + 1) * 4 * DAY_MS).toISOString(),
    }),
  ];
}

export function libraryChanges(books: number, clock: Clock): Change[] {
  return [
    ...SHELVES.map((name, n) => put('shelves', `shelf-${n}`, { name })),
    ...SERIES.map(({ name, total }, n) => put('series', `series-${n}`, { name, total })),
    ...Array.from({ length: books }, (_, n) => bookChanges(n, clock)).flat(),
  ];
}
