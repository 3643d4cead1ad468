/** What a tap records. Each is saved before it shows, and can be undone from its toast. */
import {
  cycleIn,
  editCycle,
  isUnconfirmed,
  keepUndecided,
  recordDecision,
  restoreDecision,
  type BoxCycle,
  type Cycle,
  type DecisionMonth,
} from '@bookbox/rules';
import type { Change, Decision } from '@bookbox/schemas';
import i18next from 'i18next';
import { newId, saveChanges } from '../../api/records';
import { monthLabel } from '../../locales/dates';
import { clockStore, readClock } from '../../state/clock';
import { showToast } from '../../state/toasts';
import { boxWithId, readBoxes } from './useBoxes';

const t = i18next.getFixedT(null, 'skips');

export async function saveWithUndo(
  changes: Change[],
  undo: Change[],
  text: string,
): Promise<boolean> {
  const saved = await saveChanges(changes);
  if (saved) showToast({ text, undo: () => saveChanges(undo) });
  return saved;
}

/** A screen can be a frame behind, and a second tap must not make its Undo from what it shows. */
function asStored({ cycle }: BoxCycle): Cycle {
  const boxes = readBoxes(clockStore.getState());
  const box = boxWithId(boxes, cycle.subscriptionId);
  return (box && cycleIn(box, cycle.month)) ?? cycle;
}

export async function decide(item: BoxCycle, decision: Decision): Promise<boolean> {
  const cycle = asStored(item);
  if (cycle.decision === decision && !isUnconfirmed(cycle)) return true;
  const { now } = readClock();
  const said = t(`recorded.${decision}`, {
    name: item.box.subscription.name,
    month: monthLabel(cycle.month, 'name'),
  });
  const unskipped =
    cycle.decision === 'skip' &&
    now < cycle.closesAt &&
    (decision === 'keep' || decision === 'sell');
  const text = unskipped ? `${said} ${t('recorded.unskip')}` : said;
  return saveWithUndo([recordDecision(cycle, decision, now)], [restoreDecision(cycle)], text);
}

/** The answer No to "Did you skip?". */
export function dropStartedSkip({ cycle }: BoxCycle): Promise<boolean> {
  return saveChanges([editCycle(cycle, { skipStartedAt: null })]);
}

export async function closeMonth({ month, all, unlisted }: DecisionMonth): Promise<boolean> {
  const { changes, undo } = keepUndecided(all.map(asStored), newId(), readClock().now);
  if (changes.length === 0) return true;
  const said = t('decisions.closed', { month: monthLabel(month, 'name'), count: changes.length });
  const count = unlisted.filter(({ cycle }) => cycle.decision === 'undecided').length;
  return saveWithUndo(
    changes,
    undo,
    count > 0 ? `${said} ${t('decisions.closedUnlisted', { count })}` : said,
  );
}
