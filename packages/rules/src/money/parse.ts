import { priceSchema, rateSchema } from '@bookbox/schemas';
import { decimalsOf, isSignOf } from './currencies';
import { plainAmount } from './format';

/** A typed number, or the sentence that says why it was not accepted. */
export type Parsed =
  { value: number; problem?: undefined } | { value?: undefined; problem: string };

const LONGEST_INPUT = 40;
const SIGN_NUMBER_SIGN = /^([^\d.,]*)([.,]?\d(?:[\d.,' ]*\d)?)[.,]?([^\d.,]*)\.?$/;
/** Thousands in threes, or in the Indian twos and three, with one separator throughout. */
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)*)\d{3}$/;

function checked(value: number, schema: typeof priceSchema | typeof rateSchema): Parsed {
  const problem = schema.safeParse(value).error?.issues.at(-1)?.message;
  return problem ? { problem } : { value };
}

/** Splits at the decimal mark. Undefined where that could as well be a thousands separator. */
function splitDecimals(number: string, decimals: number): [string, string] | undefined {
  if (!GROUPED.test(number)) {
    const mark = Math.max(number.lastIndexOf('.'), number.lastIndexOf(','));
    return mark < 0 ? [number, ''] : [number.slice(0, mark), number.slice(mark + 1)];
  }
  if (decimals === 0 || !/^\d+[.,]\d{3}$/.test(number)) return [number, ''];
  return decimals === 3 && number.includes('.')
    ? [number.slice(0, -4), number.slice(-3)]
    : undefined;
}

/** Reads a price in minor units: `27,50`, `£27.50`, `1.234,50`. It never guesses. */
export function parsePrice(typed: string, currency: string): Parsed {
  const decimals = decimalsOf(currency);
  const unreadable = { problem: `Enter a price such as ${plainAmount(2750, currency)}` };
  const text = typed.normalize('NFKC').replace(/’/g, "'").trim();
  const match = text.length <= LONGEST_INPUT && SIGN_NUMBER_SIGN.exec(text);
  if (!match) return unreadable;
  const [, before = '', number = '', after = ''] = match;
  if (/[-−]/.test(before)) return checked(-1, priceSchema);

  const foreign = [before.trim(), after.trim()].find((sign) => sign && !isSignOf(sign, currency));
  if (foreign)
    return { problem: `“${foreign}” is not ${currency}. Remove it or change the currency` };

  const parts = splitDecimals(number, decimals);
  if (!parts) {
    const [asThousands, asDecimals] = [number.replace(/\D/, ''), number.replace(/\D/, '.')];
    const smaller = asDecimals.slice(0, decimals - 3 || undefined);
    return { problem: `Is that ${asThousands} or ${smaller}? Type it that way` };
  }
  const [whole, fraction] = parts;
  const mark = number.charAt(whole.length);
  const wellFormed =
    /^\d*$/.test(whole) || (GROUPED.test(whole) && !(mark && whole.includes(mark)));
  if (!wellFormed || /\D/.test(fraction)) return unreadable;
  if (/[1-9]/.test(fraction.slice(decimals))) {
    return { problem: `${currency} has ${decimals || 'no'} decimal places` };
  }
  const minor = whole.replace(/\D/g, '') + fraction.slice(0, decimals).padEnd(decimals, '0');
  return checked(Number(minor), priceSchema);
}

/** Reads an exchange rate. A point or a comma is always its decimal mark. */
export function parseRate(typed: string): Parsed {
  const text = typed.normalize('NFKC').trim().replace(',', '.');
  if (!/^\d{0,9}\.?\d{0,12}$/.test(text) || !/\d/.test(text)) {
    return { problem: 'Enter a rate such as 1.27' };
  }
  return checked(Number(text), rateSchema);
}
