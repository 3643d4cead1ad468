// Written without Intl, whose output differs between Hermes, browsers and Node.
import { decimalsOf, symbolOf } from './currencies';

/** An amount as it is typed: `2750` in GBP is `27.50`. */
export function plainAmount(minor: number, currency: string): string {
  const decimals = decimalsOf(currency);
  const digits = String(minor).padStart(decimals + 1, '0');
  return decimals === 0 ? digits : `${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}

/** `12345.678` is `12,345.678`. */
export function groupDigits(number: number | string): string {
  return String(number).replace(/^\d{4,}/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatMoney(minor: number, currency: string): string {
  return symbolOf(currency) + groupDigits(plainAmount(minor, currency));
}

/** A rate as it is typed: eight significant digits at most, and never an exponent. */
export function plainRate(rate: number): string {
  const decimals = Math.min(20, Math.max(1, 7 - Math.floor(Math.log10(rate))));
  return rate.toFixed(decimals).replace(/\.?0+$/, '');
}
