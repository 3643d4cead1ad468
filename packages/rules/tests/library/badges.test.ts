import { numberingSchema, readNumbering } from '@bookbox/schemas';
import { expect, test } from 'vitest';
import { bulkEditChanges } from '../../src';
import { memoryLibrary } from './records';

test.each([
  ['42/500', { form: 'number', number: 42, run: 500 }],
  ['42 of 500', { form: 'number', number: 42, run: 500 }],
  ['No. 1,042 / 2,500', { form: 'number', number: 1042, run: 2500 }],
  ['#42', { form: 'number', number: 42, run: null }],
  ['Letter Q', { form: 'letter', letter: 'Q', run: null }],
  ['q/26', { form: 'letter', letter: 'Q', run: 26 }],
  ['lettered aa', { form: 'letter', letter: 'AA', run: null }],
  ['pc', { form: 'text', text: 'PC' }],
  ['XII/L', { form: 'text', text: 'XII/L' }],
  [' ', null],
])('reads the numbering %s', (text, numbering) => expect(readNumbering(text)).toEqual(numbering));

test('a number above its run is refused', () => {
  expect(numberingSchema.safeParse('500/42').success).toBe(false);
  expect(numberingSchema.safeParse('500/500').success).toBe(true);
});

test('a bulk badge keeps the numbers already recorded, and marks imported rows as owned', () => {
  const { add, save, records } = memoryLibrary();
  add({ title: 'A' }, { numbered: '42/500' });
  add({ title: 'B' }, { owned: false });
  save(bulkEditChanges(records.copies, { badges: { numbered: true } }).changes);
  expect(records.copies).toMatchObject([{ numbered: '42/500' }, { numbered: '', owned: true }]);
});

test('undoing a bulk removal brings each kind back', () => {
  const { add, save, records } = memoryLibrary();
  const copy = add({ title: 'A' }, { signed: true, signedKind: 'bookplate' });
  const { changes, undo } = bulkEditChanges(records.copies, { badges: { signed: false } });
  save(changes);
  expect(records.copies[0]).toMatchObject({ signed: false, signedKind: null });
  save(undo);
  expect(records.copies).toEqual([copy]);
});

test('a bulk edit changes only the copies and fields that differ', () => {
  const { add, records } = memoryLibrary();
  const { id } = add({ title: 'A' }, { shelfIds: ['low', 'gifts'] });
  add({ title: 'B' }, { shelfIds: ['top'] });
  const edit = { shelves: { top: true, low: false }, fields: { edgeKind: 'gilded' } } as const;
  expect(bulkEditChanges(records.copies, edit).changes).toEqual([
    { op: 'put', kind: 'copies', id, fields: { shelfIds: ['gifts', 'top'] } },
  ]);
});
