import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseIsbn, readIsbn } from '../../src';
import cases from '../fixtures/isbn.json';

test.each(cases)('$why', ({ input, expect: isbn }) => expect(parseIsbn(input)).toBe(isbn));

test.each([
  'ISBN-13: 978-0-7352-0044-9',
  'ISBN 13: 9780735200449',
  'isbn-10 0-7352-0044-0',
  'ISBN-13 \u200f : \u200e 978\u20130735200449',
  '９７８０７３５２００４４９',
  '9780735200449 01',
])('reads %s', (typed) => expect(parseIsbn(typed)).toBe('9780735200449'));

test.each([
  ['078073003501', 'upc'],
  ['07807300350100699', 'upc'],
  ['0050000463916', 'upc'],
  ['4006381333931', 'not_a_book'],
  ['9790041811529', 'sheet_music'],
  ['9780735200448', 'check_digit'],
  ['0000000000', 'check_digit'],
  ['978073520044', 'format'],
  ['B08FHBV4ZX', 'amazon_id'],
  ['  ', 'empty'],
])('says why %s is refused', (typed, problem) => expect(readIsbn(typed).problem).toBe(problem));

test('any one wrong digit is refused', async () => {
  const isbn = '9780735200449';
  const slips = fc.property(fc.nat(12), fc.integer({ min: 1, max: 9 }), (at, by) => {
    const digits = [...isbn];
    digits[at] = String((Number(digits[at]) + by) % 10);
    expect(parseIsbn(digits.join(''))).toBeNull();
  });
  await fc.assert(slips, { seed: 1 });
});
