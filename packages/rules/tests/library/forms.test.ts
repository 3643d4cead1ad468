import { expect, test } from 'vitest';
import {
  copyFormChanges,
  copyFormInput,
  copyFormSchema,
  namedFormSchema,
  removeCopyChanges,
} from '../../src';
import { memoryLibrary } from './records';

const typed = (fields: object) => ({ ...copyFormInput({ title: 'Salt' }, {}), ...fields });

test('a typed book is saved with its ISBN-13 and joins the series of that name', () => {
  const { records, stamp, save } = memoryLibrary();
  save([{ op: 'put', kind: 'series', id: 'tide', fields: { name: 'Tidewater' } }]);
  const values = copyFormSchema.parse(
    typed({ isbn: '0-316-00001-9', seriesName: 'tidewater ', seriesIndex: '1,5' }),
  );
  save(copyFormChanges(values, {}, records, stamp).changes);
  expect(records.editions).toMatchObject([
    { isbn: '9780316000017', seriesId: 'tide', seriesIndex: 1.5 },
  ]);
  expect(records.series).toHaveLength(1);
});

test.each([{ title: ' ' }, { isbn: '9780735200448' }, { seriesIndex: 'two' }])(
  'refuses %j',
  (fields) => {
    expect(copyFormSchema.safeParse(typed(fields)).error?.issues[0]?.path).toEqual(
      Object.keys(fields),
    );
  },
);

test('an edit saves only what changed, and leaves another copy of the edition alone', () => {
  const { records, stamp, save, add, books } = memoryLibrary();
  const copy = add({ title: 'Salt' });
  const edit = (fields: object) =>
    copyFormChanges(
      copyFormSchema.parse(typed(fields)),
      { copy, edition: records.editions[0] },
      records,
      stamp,
    ).changes;
  expect(edit({ read: true })).toEqual([
    { op: 'put', kind: 'copies', id: copy.id, fields: { read: true } },
  ]);
  add(copy.editionId);
  save(edit({ box: { boxId: null, boxName: 'OwlCrate' } }));
  expect(books().map(({ edition }) => edition.boxName)).toEqual(['OwlCrate', '']);
});

test('an edition goes with its last copy', () => {
  const { records, save, add } = memoryLibrary();
  const first = add({ title: 'Salt' });
  const second = add(first.editionId);
  save(removeCopyChanges([first.id], records));
  expect(records.editions).toHaveLength(1);
  save(removeCopyChanges([second.id], records));
  expect(records.editions).toEqual([]);
});

test('shelf names are unique whatever their case', () => {
  const schema = namedFormSchema([{ id: 'a', name: 'Signed editions' }]);
  expect(schema.safeParse({ name: ' SIGNED  editions', total: '' }).success).toBe(false);
  expect(schema.parse({ name: 'Signed', total: '' })).toEqual({ name: 'Signed', total: null });
});
