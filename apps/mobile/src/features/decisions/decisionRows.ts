import {
  awaitsAnswer,
  type BoxCycle,
  type DecisionBoard,
  type DecisionMonth,
} from '@bookbox/rules';

export type DecisionRow = { key: string } & (
  | { type: 'month'; month: DecisionMonth }
  | { type: 'missedTitle' }
  | ({ type: 'open' | 'missed' } & BoxCycle)
);

export type DecisionFilter = 'all' | 'undecided' | 'missed';

/** The board as one list: what can still be skipped first, then what was missed. */
export function decisionRows(board: DecisionBoard, filter: DecisionFilter): DecisionRow[] {
  const rowsOf = (type: 'open' | 'missed', items: BoxCycle[]): DecisionRow[] =>
    items.map((item) => ({
      type,
      key: `${item.cycle.subscriptionId}:${item.cycle.month}`,
      ...item,
    }));
  const open = board.months.flatMap((month): DecisionRow[] => {
    const listed = month.listed.filter(({ cycle }) => filter === 'all' || awaitsAnswer(cycle));
    return listed.length > 0
      ? [{ type: 'month', key: month.month, month }, ...rowsOf('open', listed)]
      : [];
  });
  const missed = rowsOf('missed', board.missed);
  if (missed.length > 0) missed.unshift({ type: 'missedTitle', key: 'missed' });
  return filter === 'missed' ? missed : [...open, ...missed];
}
