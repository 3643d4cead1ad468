import type { Edition, Preorder, Priced, Subscription } from '@bookbox/schemas';
import {
  costsByOutcome,
  splitByDecision,
  totalOf,
  type MoneySettings,
  type Split,
  type Total,
} from '../money';
import type { BoxState, Cycle } from '../skips';
import { monthOf } from '../time/calendar';
import { isPaidFor, priceOfPreorder, type PreorderEntry } from './preorders';

export interface PreorderCharge {
  preorder: Preorder;
  cost: Priced;
}

interface LedgerPage {
  cycles: Cycle[];
  preorders: PreorderCharge[];
}

/** Everything that has a price, by the month of its charge. */
export type Ledger = ReadonlyMap<string, LedgerPage>;

export function buildLedger(
  boxes: readonly Pick<BoxState, 'cycles'>[],
  preorders: readonly Preorder[],
): Ledger {
  const ledger = new Map<string, LedgerPage>();
  const pageOf = (month: string): LedgerPage => {
    const page = ledger.get(month) ?? { cycles: [], preorders: [] };
    ledger.set(month, page);
    return page;
  };
  for (const box of boxes) {
    for (const cycle of box.cycles) pageOf(cycle.month).cycles.push(cycle);
  }
  for (const preorder of preorders) {
    const { status, orderedAt, expectedAt } = preorder;
    const cost = priceOfPreorder(preorder);
    const date = orderedAt ?? expectedAt;
    if (!isPaidFor(status) || !cost || !date) continue;
    pageOf(monthOf(date)).preorders.push({ preorder, cost });
  }
  return ledger;
}

export interface Spending {
  /** Boxes and preorders together. */
  spent: Total;
  boxes: Split;
  preorders: Total;
  cycles: Cycle[];
  charges: PreorderCharge[];
}

/** A period is a month (`2027-03`), a year (`2027`) or all time (empty). */
export function spendingIn(period: string, ledger: Ledger, settings: MoneySettings): Spending {
  const pages = [...ledger].filter(([month]) => month.startsWith(period)).map(([, page]) => page);
  const cycles = pages.flatMap((page) => page.cycles);
  const charges = pages.flatMap((page) => page.preorders);
  const preorderCosts = charges.map(({ cost }) => cost);
  return {
    spent: totalOf([...costsByOutcome(cycles).spent, ...preorderCosts], settings),
    boxes: splitByDecision(cycles, settings),
    preorders: totalOf(preorderCosts, settings),
    cycles,
    charges,
  };
}

/** What every skip has saved. */
export function savedInAll(ledger: Ledger, settings: MoneySettings): Total {
  return totalOf(
    [...ledger.values()].flatMap(({ cycles }) => costsByOutcome(cycles).saved),
    settings,
  );
}

export interface BoxSpending extends Split {
  subscription: Subscription;
}

/** The boxes that have any of these cycles, dearest first. */
export function spendingByBox(
  cycles: readonly Cycle[],
  subscriptions: readonly Subscription[],
  settings: MoneySettings,
): BoxSpending[] {
  const cyclesOf = new Map(subscriptions.map(({ id }) => [id, [] as Cycle[]]));
  for (const cycle of cycles) cyclesOf.get(cycle.subscriptionId)?.push(cycle);
  return subscriptions
    .flatMap((subscription) => {
      const own = cyclesOf.get(subscription.id) ?? [];
      return own.length > 0 ? [{ subscription, ...splitByDecision(own, settings) }] : [];
    })
    .sort(
      (a, b) =>
        b.spent.amount - a.spent.amount || (a.subscription.name < b.subscription.name ? -1 : 1),
    );
}

/** Dearest first. */
export function spendingByPreorder(
  charges: readonly PreorderCharge[],
  editions: ReadonlyMap<string, Edition>,
  settings: MoneySettings,
): (PreorderEntry & { spent: Total })[] {
  return charges
    .flatMap(({ preorder, cost }) => {
      const edition = editions.get(preorder.editionId);
      return edition ? [{ preorder, edition, spent: totalOf([cost], settings) }] : [];
    })
    .sort((a, b) => b.spent.amount - a.spent.amount);
}

/** The currencies that some price cannot be converted from. */
export function missingRates({ spent, boxes }: Spending): string[] {
  const parts = [spent, boxes.saved, boxes.undecided].flatMap(({ unconverted }) => unconverted);
  return [...new Set(parts.map(({ currency }) => currency))].sort();
}
