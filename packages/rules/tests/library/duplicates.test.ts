import { expect, test } from 'vitest';
import {
  type BookQuery,
  duplicateVerdict,
  findDuplicates,
  foldText,
  indexDuplicates,
  nameKey,
} from '../../src';
import { memoryLibrary } from './records';

test.each([
  ['Été à l’Envers!', 'ete a lenvers'],
  ['Straße & Smørrebrød', 'strasse and smorrebrod'],
  ['ЁЛКА, Война', 'елка воина'],
  ['ΟΔΥΣΣΕΎΣ', 'οδυσσευσ'],
  ['三体：黑暗森林', '三体 黑暗森林'],
  ['ＩＱ８４', 'iq84'],
  ['📚', '📚'],
])('folds %s', (text, folded) => expect(foldText(text)).toBe(folded));

test.each([
  ['ガラス', 'カラス'],
  ['काम', 'कम'],
  ['三体', '活着'],
  ['?', '!'],
])('keeps %s apart from %s', (one, other) => expect(nameKey(one)).not.toBe(nameKey(other)));

const library = memoryLibrary();
library.add({
  title: 'Été, à l’envers',
  author: 'Zoë B. Núñez',
  isbn: '9780316000017',
  boxId: 'owl',
  boxName: 'OwlCrate',
});
library.add({ title: '', isbn: '9798800000054' });
const imported = { batchId: 'b', source: 'goodreads', status: 'to-read' } as const;
library.add(
  { title: 'Moths', author: 'Mara Quill', isbn: '9780553000023' },
  { owned: false, imported },
);
const find = (query: BookQuery) => findDuplicates(indexDuplicates(library.books()), query);

test.each([
  [{ isbn: '9780316000017' }, ['same_isbn']],
  [{ isbn: '9780316000017', title: 'Ete a lenvers', boxId: 'owl' }, ['same_isbn']],
  [{ title: "ETE A L'ENVERS", boxId: 'owl', author: 'Someone' }, ['same_box']],
  [{ title: 'ete a l envers', boxId: 'private', boxName: 'Owl Crate' }, ['same_box']],
  [{ title: 'Ete a lenvers', author: 'Nunez, Zoe', boxId: 'fairy' }, ['other_edition']],
  [{ title: 'Ete a lenvers', isbn: '9780735200449' }, ['other_edition']],
  [{ title: 'Ete a lenvers', author: 'Li Wen' }, []],
  [{ title: 'Another book', boxId: 'owl' }, []],
  [{ title: '', isbn: '9780735200449' }, []],
  [{}, []],
])('%j matches as %j', (query, reasons) => {
  expect(find(query).map(({ reason }) => reason)).toEqual(reasons);
});

test('an imported row is not called owned', () => {
  expect(duplicateVerdict(find({ isbn: '9780553000023' }))).toEqual({
    kind: 'imported',
    status: 'to-read',
  });
  expect(duplicateVerdict(find({ isbn: '9780316000017' }))).toEqual({ kind: 'owned', count: 1 });
  expect(duplicateVerdict([])).toBeNull();
});
