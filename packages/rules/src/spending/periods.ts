import type { MoneySettings, Total } from '../money';
import { addMonths } from '../time/calendar';
import { spendingIn, type Ledger } from './ledger';

export type PeriodUnit = 'month' | 'year';

/** The month itself, or its year. */
export function periodOf(month: string, unit: PeriodUnit): string {
  return unit === 'year' ? month.slice(0, 4) : month;
}

export interface MonthBar {
  month: string;
  spent: Total;
  /** From 0 to 1, against the dearest month shown. */
  height: number;
}

/** A year's twelve months, or the twelve that end with a month. */
export function monthBars(period: string, ledger: Ledger, settings: MoneySettings): MonthBar[] {
  const last = period.includes('-') ? period : `${period}-12`;
  const months = Array.from({ length: 12 }, (_, at) => addMonths(last, at - 11)).map((month) => ({
    month,
    spent: spendingIn(month, ledger, settings).spent,
  }));
  const dearest = Math.max(1, ...months.map(({ spent }) => spent.amount));
  return months.map((bar) => ({ ...bar, height: bar.spent.amount / dearest }));
}

/** The months worth showing: from the first charge to the last decided one, and at least next month. */
function ledgerSpan(ledger: Ledger, thisMonth: string): { first: string; last: string } {
  let [first, last] = [thisMonth, addMonths(thisMonth, 1)];
  for (const [month, { cycles, preorders }] of ledger) {
    const settled = preorders.length > 0 || cycles.some(({ decision }) => decision !== 'undecided');
    if (month < first) first = month;
    if (settled && month > last) last = month;
  }
  return { first, last };
}

/** A month of the period before and of the one after; null where there is nothing to show. */
export function neighbourMonths(
  month: string,
  unit: PeriodUnit,
  ledger: Ledger,
  thisMonth: string,
): { back: string | null; forward: string | null } {
  const { first, last } = ledgerSpan(ledger, thisMonth);
  const step = (direction: number): string | null => {
    const moved = addMonths(month, direction * (unit === 'year' ? 12 : 1));
    const inSpan = moved < first ? first : moved > last ? last : moved;
    return periodOf(inSpan, unit) === periodOf(month, unit) ? null : inSpan;
  };
  return { back: step(-1), forward: step(1) };
}
