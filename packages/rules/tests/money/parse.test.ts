import { MAX_PRICE } from '@bookbox/schemas';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { CURRENCIES, formatMoney, parsePrice, parseRate, plainAmount, plainRate } from '../../src';

const currency = fc.constantFrom(...CURRENCIES.map(({ code }) => code));

test.each([
  ['27,50', 'EUR', 2750],
  ['£27.50', 'GBP', 2750],
  ['27.5', 'GBP', 2750],
  ['27.', 'GBP', 2700],
  ['.99', 'USD', 99],
  ['0', 'USD', 0],
  ['1.234,50', 'EUR', 123450],
  ['1,234.50', 'USD', 123450],
  ['1\u202f234,50\u00a0€', 'EUR', 123450],
  ['CHF 1’234.50', 'CHF', 123450],
  ['1,23,456.00', 'INR', 12345600],
  ['1,234,567', 'USD', 123456700],
  ['$42 cad', 'CAD', 4200],
  ['349 kr.', 'DKK', 34900],
  ['￥３，５００', 'JPY', 3500],
  ['3.500', 'JPY', 3500],
  ['3500.00', 'JPY', 3500],
  ['12.345', 'KWD', 12345],
  ['12,5', 'KWD', 12500],
  ['0,750', 'KWD', 750],
])('reads %s in %s', (typed, code, minor) => {
  expect(parsePrice(typed, code)).toEqual({ value: minor });
});

test.each([
  ['1,234', 'USD', 'Is that 1234 or 1.23? Type it that way'],
  ['27.500', 'GBP', 'Is that 27500 or 27.50? Type it that way'],
  ['1,234', 'KWD', 'Is that 1234 or 1.234? Type it that way'],
  ['$27.50', 'GBP', '“$” is not GBP. Remove it or change the currency'],
  ['CA$5', 'USD', '“CA$” is not USD. Remove it or change the currency'],
  ['5 EUR', 'RON', '“EUR” is not RON. Remove it or change the currency'],
  ['-5', 'USD', 'A price cannot be negative'],
  ['35.5', 'JPY', 'JPY has no decimal places'],
  ['0.999', 'USD', 'USD has 2 decimal places'],
  ['99999999999', 'USD', 'That price is too large'],
  ['9'.repeat(30), 'USD', 'That price is too large'],
  ...['', 'free', '1e3', '27 50', '1.2.3', '1,234,56', '12,34.5', '10-12', '1'.repeat(5000)].map(
    (typed) => [typed, 'USD', 'Enter a price such as 27.50'],
  ),
])('refuses input %#', (typed, code, problem) => {
  expect(parsePrice(typed, code)).toEqual({ problem });
});

test.each([
  [399, 'GBP', '£3.99'],
  [5, 'USD', '$0.05'],
  [123456789, 'EUR', '€1,234,567.89'],
  [3500, 'JPY', '¥3,500'],
  [1234567, 'KWD', 'KWD\u00a01,234.567'],
])('writes %i %s', (minor, code, text) => expect(formatMoney(minor, code)).toBe(text));

test('reads back whatever it writes, in every currency', async () => {
  await fc.assert(
    fc.property(fc.nat(MAX_PRICE), currency, (minor, code) => {
      expect(parsePrice(formatMoney(minor, code), code)).toEqual({ value: minor });
      expect(parsePrice(plainAmount(minor, code), code)).toEqual({ value: minor });
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('any text gives a valid price or a message', async () => {
  const text = fc.string({ unit: fc.constantFrom(..."0123456789.,' -£$e") });
  await fc.assert(
    fc.property(text, currency, (typed, code) => {
      const { value, problem } = parsePrice(typed, code);
      expect(problem ? true : Number.isInteger(value) && value! >= 0).toBe(true);
    }),
    { seed: 2, numRuns: 2000 },
  );
});

test('reads and writes rates', () => {
  expect(['1,27', '1350', '.5'].map((typed) => parseRate(typed).value)).toEqual([1.27, 1350, 0.5]);
  expect(parseRate('0').problem).toBe('A rate is above zero');
  for (const typed of ['', '.', '-1', '1,350.5', '1e3']) {
    expect(parseRate(typed).problem).toBe('Enter a rate such as 1.27');
  }
  const rates = [100, 1.1 * 1.1, 0.0000004, 20_000_000];
  expect(rates.map(plainRate)).toEqual(['100', '1.21', '0.0000004', '20000000']);
});
