import type { Priced, Settings } from '@bookbox/schemas';
import { decimalsOf } from './currencies';

export type MoneySettings = Pick<Settings, 'currency' | 'homeRates'>;
export type HomeRate = Settings['homeRates'][number];

/** Follows the user's rates from one currency, through each later home currency, to today's. */
function chainedRate(from: string, { currency: home, homeRates }: MoneySettings): number | null {
  let rate = 1;
  let at = from;
  for (let steps = 0; at !== home; steps += 1) {
    const next = homeRates.find((known) => known.from === at);
    if (!next || steps >= homeRates.length) return null;
    rate *= next.rate;
    at = next.to;
  }
  return rate;
}

/** What one unit of the price's currency is in the home currency, or null when that is unknown. */
export function rateToHome(priced: Omit<Priced, 'price'>, settings: MoneySettings): number | null {
  const { currency, rate, rateCurrency } = priced;
  if (currency === settings.currency) return 1;
  const onward = rate !== null && rateCurrency !== null && chainedRate(rateCurrency, settings);
  return onward ? rate * onward : chainedRate(currency, settings);
}

/** Minor units of one currency as minor units of another, with a half rounded up. */
export function convert(minor: number, { from, to, rate }: HomeRate): number {
  const exact = minor * rate * 10 ** (decimalsOf(to) - decimalsOf(from));
  // 1500 × 1.001 is 1501.4999… in binary; a nudge in the last bits gives back the half.
  return Math.round(exact * (1 + 4 * Number.EPSILON));
}

/** The rates with this one added. Each currency has one, so a second replaces the first. */
export function withHomeRate(homeRates: readonly HomeRate[], added: HomeRate): HomeRate[] {
  return [...homeRates.filter(({ from }) => from !== added.from), added];
}

/** The settings after a move to another home currency. No stored price changes. */
export function withHomeCurrency(settings: MoneySettings, move: HomeRate): MoneySettings {
  const others = settings.homeRates.filter(({ from }) => from !== move.to);
  return { currency: move.to, homeRates: withHomeRate(others, move) };
}
