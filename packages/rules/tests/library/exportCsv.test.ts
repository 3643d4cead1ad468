import { copySchema, editionSchema } from '@bookbox/schemas';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { libraryCsv } from '../../src';

function exported(edition: object, copy: object = {}) {
  const book = {
    edition: { id: 'e', ...editionSchema.parse(edition) },
    copy: { id: 'c', ...copySchema.parse({ editionId: 'e', ...copy }) },
  };
  const shelves = new Map([['top', { id: 'top', name: '@home', importBatchId: null }]]);
  const csv = libraryCsv([book], { shelves, series: new Map() });
  return Papa.parse<Record<string, string>>(csv, { header: true }).data[0];
}

test.each(['=1+1', '+1', '-1', '@A1', '=1+\n1'])('the title %j stays text', (title) => {
  expect(exported({ title })?.Title).toBe(`'${title}`);
});

test('a row carries the badges and the shelves that still exist', () => {
  const title = 'Salt, "Sea" and Été';
  const copy = { signed: true, numbered: '42/500', shelfIds: ['gone', 'top'] };
  expect(exported({ title }, copy)).toMatchObject({
    Title: title,
    Signed: 'yes',
    Numbered: '42/500',
    'Sprayed Edges': 'no',
    Shelves: "'@home",
  });
});
