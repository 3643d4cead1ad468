import type { Decision, Priced } from '@bookbox/schemas';
import { formatMoney } from './format';
import { convert, rateToHome, type MoneySettings } from './rates';

export interface Total {
  /** The home currency, or null while the user has none. */
  currency: string | null;
  /** In minor units of the home currency. */
  amount: number;
  /** What has no rate, by currency. It is never part of `amount`. */
  unconverted: { currency: string; amount: number }[];
}

/**
 * Every total on every screen comes from here. Each price is rounded on its own, so the parts of a
 * total add up to it however they are grouped.
 */
export function totalOf(prices: readonly Priced[], settings: MoneySettings): Total {
  const home = settings.currency;
  let amount = 0;
  const apart = new Map<string, number>();
  for (const priced of prices) {
    const { price, currency } = priced;
    const rate = rateToHome(priced, settings);
    if (currency === home) amount += price;
    else if (home && rate) amount += convert(price, { from: currency, to: home, rate });
    else if (price > 0) apart.set(currency, (apart.get(currency) ?? 0) + price);
  }
  const unconverted = [...apart.keys()]
    .sort()
    .map((currency) => ({ currency, amount: apart.get(currency) ?? 0 }));
  return { currency: home, amount, unconverted };
}

/** One of so many equal shares. */
export function divideTotal({ currency, amount, unconverted }: Total, shares: number): Total {
  return {
    currency,
    amount: Math.round(amount / shares),
    unconverted: unconverted.map((part) => ({ ...part, amount: Math.round(part.amount / shares) })),
  };
}

export function isZeroTotal(total: Total): boolean {
  return total.amount === 0 && total.unconverted.length === 0;
}

/** `€100.00`, or `€100.00 + RON 5.00` when a rate is missing. */
export function formatTotal({ currency, amount, unconverted }: Total): string {
  const parts = unconverted.map((part) => formatMoney(part.amount, part.currency));
  if (currency && (amount > 0 || parts.length === 0)) parts.unshift(formatMoney(amount, currency));
  return parts.join(' + ') || '0';
}

export interface DecidedCost {
  decision: Decision;
  cost: Priced;
}

export type Outcome = 'spent' | 'saved' | 'undecided';
export type Split = Record<Outcome, Total>;

/** A box that was never shipped is in none of them. */
export function costsByOutcome(cycles: readonly DecidedCost[]): Record<Outcome, Priced[]> {
  const costs: Record<Outcome, Priced[]> = { spent: [], saved: [], undecided: [] };
  for (const { decision, cost } of cycles) {
    if (decision === 'keep' || decision === 'sell') costs.spent.push(cost);
    else if (decision === 'skip') costs.saved.push(cost);
    else if (decision === 'undecided') costs.undecided.push(cost);
  }
  return costs;
}

export function splitByDecision(cycles: readonly DecidedCost[], settings: MoneySettings): Split {
  const { spent, saved, undecided } = costsByOutcome(cycles);
  return {
    spent: totalOf(spent, settings),
    saved: totalOf(saved, settings),
    undecided: totalOf(undecided, settings),
  };
}
