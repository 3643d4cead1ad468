import type { Box, Reveal, Subscription } from '@bookbox/schemas';
import { perRecord } from '../library/books';
import { foldText } from '../library/foldText';
import { compareKeys } from '../library/names';
import { addMonths, monthOf } from '../time/calendar';
import { type Clock, today } from '../time/zones';

/** Never by title, which would say something about a covered one. */
const inOrder = (a: Reveal, b: Reveal): number =>
  compareKeys(a.month, b.month) ||
  compareKeys(b.kind, a.kind) ||
  compareKeys(foldText(a.label), foldText(b.label)) ||
  compareKeys(a.id, b.id);

const byBox = perRecord((reveals: readonly Reveal[]) => {
  const groups = new Map<string, Reveal[]>();
  for (const reveal of [...reveals].sort(inOrder)) {
    const group = groups.get(reveal.boxId) ?? [];
    groups.set(reveal.boxId, group);
    group.push(reveal);
  }
  return groups;
});

/** The theme before the book, and what is confirmed before what has leaked. */
export function revealsFor(reveals: readonly Reveal[], boxId: string, month: string): Reveal[] {
  return (byBox(reveals).get(boxId) ?? []).filter((reveal) => reveal.month === month);
}

export interface BoxReveals {
  box: Box;
  subscribed: boolean;
  reveals: Reveal[];
}

/** From this month on, with the user's own boxes first. */
export function upcomingReveals(
  reveals: readonly Reveal[],
  boxes: readonly Box[],
  subscriptions: readonly Subscription[],
  clock: Clock,
): BoxReveals[] {
  const thisMonth = monthOf(today(clock));
  const own = new Set(subscriptions.filter((s) => s.status === 'active').map((s) => s.boxId));
  return boxes
    .map((box) => ({
      box,
      subscribed: own.has(box.id),
      reveals: (byBox(reveals).get(box.id) ?? []).filter(({ month }) => month >= thisMonth),
    }))
    .filter((group) => group.reveals.length > 0)
    .sort(
      (a, b) =>
        Number(b.subscribed) - Number(a.subscribed) ||
        compareKeys(foldText(a.box.name), foldText(b.box.name)),
    );
}

/** The months that a reveal can be proposed for: this one and the eleven after it. */
export function revealMonths(clock: Clock): string[] {
  return Array.from({ length: 12 }, (_, ahead) => addMonths(monthOf(today(clock)), ahead));
}
