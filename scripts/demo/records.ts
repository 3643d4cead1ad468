import type { Change, Fields, OwnKind, Priced } from '@bookbox/schemas';

const POUNDS_FOR_ONE = { GBP: 1, USD: 0.79, EUR: 0.85 };
export type DemoCurrency = keyof typeof POUNDS_FOR_ONE;

export function priced(price: number, currency: DemoCurrency): Priced {
  return { price, currency, rate: POUNDS_FOR_ONE[currency], rateCurrency: 'GBP' };
}

export function put<K extends OwnKind>(kind: K, id: string, fields: Partial<Fields<K>>): Change {
  return { op: 'put', kind, id, fields } as Change;
}

/** The nth item, going round again at the end. */
export function nth<T>(items: readonly T[], n: number): T {
  return items[n % items.length] as T;
}

export const siteOf = (id: string): string => `https://${id}.example.com`;
