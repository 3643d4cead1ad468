import {
  listBoxes,
  type BoxList,
  type BoxRecords,
  type BoxState,
  type Clock,
} from '@bookbox/rules';
import { useMemo } from 'react';
import { readRecordMap, readRecords, useRecordMap, useRecords } from '../../api/records';
import { useAfterPaint } from '../../state/afterPaint';
import { useClock } from '../../state/clock';

// One result serves every screen, so they agree, and the rules run once for each change.
let last: { stored: BoxRecords; list: BoxList } | undefined;

function boxesFor(stored: BoxRecords, clock: Clock): readonly BoxState[] {
  if (
    last?.list.clock !== clock ||
    last.stored.subscriptions !== stored.subscriptions ||
    last.stored.cycles !== stored.cycles ||
    last.stored.plans !== stored.plans
  ) {
    last = { stored, list: listBoxes(stored, clock, last?.list) };
  }
  return last.list.boxes;
}

function useBoxRecords(): BoxRecords {
  const subscriptions = useRecords('subscriptions');
  const cycles = useRecords('cycles');
  const plans = useRecordMap('plans');
  return useMemo(() => ({ subscriptions, cycles, plans }), [subscriptions, cycles, plans]);
}

/** Every subscription's state, most urgent first and cancelled ones last. */
export function useBoxes(): readonly BoxState[] {
  return boxesFor(useBoxRecords(), useClock());
}

/** The same a frame later, for what surrounds a tapped choice: the rules run once it is painted. */
export function useTrailingBoxes(): readonly BoxState[] {
  const stored = useAfterPaint(useBoxRecords());
  const clock = useClock();
  return useMemo(() => boxesFor(stored, clock), [stored, clock]);
}

export function boxWithId(boxes: readonly BoxState[], id: string): BoxState | undefined {
  return boxes.find(({ subscription }) => subscription.id === id);
}

export function useBox(id: string): BoxState | undefined {
  return boxWithId(useBoxes(), id);
}

/** The same, outside a render. */
export function readBoxes(clock: Clock): readonly BoxState[] {
  const stored = {
    subscriptions: readRecords('subscriptions'),
    cycles: readRecords('cycles'),
    plans: readRecordMap('plans'),
  };
  return boxesFor(stored, clock);
}
