import type { Decision, Priced, SaleEvent } from '@bookbox/schemas';
import { deadlineDayFor, MONTHS_AHEAD, type BoxState } from '../skips';
import { isAwaited, type PreorderEntry } from '../spending';
import { addDays, dateIn, monthIndex, monthOf } from '../time/calendar';
import { localDate } from '../time/zones';

/** In the order that a day lists them. */
export const AGENDA_KINDS = ['deadline', 'billing', 'preorder', 'drop', 'warehouse_sale'] as const;
export type AgendaKind = (typeof AGENDA_KINDS)[number];

/** `id` is the record that the item opens: a subscription, a preorder or a sale. */
export type AgendaItem = { id: string; title: string } & (
  | { kind: 'deadline'; decision: Decision; closesAt: number }
  | { kind: 'billing'; decision: Decision; cost: Priced }
  | { kind: 'preorder'; store: string }
  | { kind: 'drop' | 'warehouse_sale'; startsAt: number; endsAt: number | null }
);

/** One month's items, by the user's local date. */
export type Agenda = ReadonlyMap<string, readonly AgendaItem[]>;

export interface AgendaSources {
  boxes: readonly Pick<BoxState, 'subscription' | 'policy' | 'cycles'>[];
  preorders: readonly PreorderEntry[];
  sales: readonly SaleEvent[];
}

type Dated = [date: string, item: AgendaItem];

function boxItems(box: AgendaSources['boxes'][number], month: string, zone: string): Dated[] {
  const { id, name: title, status } = box.subscription;
  const skippable = status === 'active' && box.policy.method !== 'none';
  // A deadline falls in the month of its charge or the one before.
  const near = box.cycles.filter(({ index }) => [0, 1].includes(index - monthIndex(month)));
  return near.flatMap((cycle) => {
    const { decision, cost, closesAt } = cycle;
    const items: Dated[] = [[cycle.chargeDate, { kind: 'billing', id, title, decision, cost }]];
    if (skippable) {
      items.push([
        deadlineDayFor(cycle, zone),
        { kind: 'deadline', id, title, decision, closesAt },
      ]);
    }
    return items;
  });
}

function preorderItems({ preorder, edition }: PreorderEntry): Dated[] {
  const { id, store, status, expectedAt } = preorder;
  if (!expectedAt || !isAwaited(status)) return [];
  return [[expectedAt, { kind: 'preorder', id, title: edition.title, store }]];
}

/** A sale is on each of the user's days that it touches. */
function saleItems(sale: SaleEvent, month: string, zone: string): Dated[] {
  const startsAt = Date.parse(sale.startsAt);
  const endsAt = sale.endsAt ? Date.parse(sale.endsAt) : null;
  const item: AgendaItem = { kind: sale.kind, id: sale.id, title: sale.name, startsAt, endsAt };
  const first = localDate(startsAt, zone);
  const last = localDate(Math.max(startsAt, (endsAt ?? 0) - 1), zone);
  const items: Dated[] = [];
  let date = monthOf(first) < month ? dateIn(month, 1) : first;
  for (; date <= last && monthOf(date) === month; date = addDays(date, 1)) items.push([date, item]);
  return items;
}

const startOf = (item: AgendaItem): number => ('startsAt' in item ? item.startsAt : 0);

function inDayOrder([, a]: Dated, [, b]: Dated): number {
  return (
    AGENDA_KINDS.indexOf(a.kind) - AGENDA_KINDS.indexOf(b.kind) ||
    startOf(a) - startOf(b) ||
    (a.title < b.title ? -1 : 1)
  );
}

export function agendaFor(
  month: string,
  { boxes, preorders, sales }: AgendaSources,
  zone: string,
): Agenda {
  const dated = [
    ...boxes.flatMap((box) => boxItems(box, month, zone)),
    ...preorders.flatMap(preorderItems),
    ...sales.flatMap((sale) => saleItems(sale, month, zone)),
  ].filter(([date]) => monthOf(date) === month);
  const days = new Map<string, AgendaItem[]>();
  for (const [date, item] of dated.sort(inDayOrder)) {
    days.set(date, [...(days.get(date) ?? []), item]);
  }
  return days;
}

/** The first day, from `from` on, that has anything. */
export function firstBusyDay(days: Agenda, from: string): string | undefined {
  return [...days.keys()].filter((date) => date >= from).sort()[0];
}

/** Whether the month lies past the cycles that are worked out for a running subscription. */
export function isPastLastCycle(month: string, thisMonth: string): boolean {
  return monthIndex(month) - monthIndex(thisMonth) >= MONTHS_AHEAD;
}

export function countByKind(items: readonly AgendaItem[]): { kind: AgendaKind; count: number }[] {
  return AGENDA_KINDS.map((kind) => ({
    kind,
    count: items.filter((item) => item.kind === kind).length,
  })).filter(({ count }) => count > 0);
}
