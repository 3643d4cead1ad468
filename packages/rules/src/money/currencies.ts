import { data } from 'currency-codes';

export interface Currency {
  code: string;
  name: string;
}

/** Where most boxes are priced and bought, listed first. */
const COMMON = ['USD', 'GBP', 'EUR', 'CAD', 'AUD', 'NZD', 'CHF', 'SEK', 'NOK', 'DKK', 'PLN', 'JPY'];

/** ISO 4217 also lists funds, metals and test codes, in which nothing is priced. */
const NOT_MONEY = /^(X(?!AF|CD|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

const rank = (code: string): number => (COMMON.includes(code) ? COMMON.indexOf(code) : Infinity);

export const CURRENCIES: readonly Currency[] = data
  .filter(({ code }) => !NOT_MONEY.test(code))
  .map(({ code, currency }) => ({ code, name: currency.trim() }))
  .sort((a, b) => rank(a.code) - rank(b.code) || (a.code < b.code ? -1 : 1));

const DECIMALS = new Map(data.map(({ code, digits }) => [code, digits]));

export function decimalsOf(currency: string): number {
  return DECIMALS.get(currency) ?? 2;
}

/** Each stands for one currency only, so that a mixed total reads one way. */
const SYMBOLS: Record<string, string> = {
  AUD: 'A$',
  BRL: 'R$',
  CAD: 'CA$',
  EUR: '€',
  GBP: '£',
  HKD: 'HK$',
  INR: '₹',
  JPY: '¥',
  KRW: '₩',
  MXN: 'MX$',
  NZD: 'NZ$',
  USD: '$',
};

/** What is written before an amount: a symbol, or the code and a no-break space. */
export function symbolOf(currency: string): string {
  return SYMBOLS[currency] ?? `${currency}\u00a0`;
}

/** Other signs on price tags, in capitals, with the currencies that use them. */
const LOCAL_SIGNS: Record<string, string> = {
  $: 'ARS AUD CAD CLP COP HKD MXN NZD SGD TWD',
  US$: 'USD',
  AU$: 'AUD',
  C$: 'CAD',
  S$: 'SGD',
  '¥': 'CNY',
  円: 'JPY',
  KR: 'DKK ISK NOK SEK',
  FR: 'CHF',
  ZŁ: 'PLN',
  KČ: 'CZK',
  FT: 'HUF',
  LEI: 'MDL RON',
  R: 'ZAR',
  KD: 'KWD',
  '₱': 'PHP',
  '₺': 'TRY',
  '₪': 'ILS',
};

export function isSignOf(sign: string, currency: string): boolean {
  const capitals = sign.toUpperCase();
  return (
    capitals === currency ||
    capitals === SYMBOLS[currency] ||
    (LOCAL_SIGNS[capitals]?.includes(currency) ?? false)
  );
}
