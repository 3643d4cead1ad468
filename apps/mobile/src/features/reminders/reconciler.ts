import { planReminders, reminderId, staleReminderIds } from '@bookbox/rules';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { readRecords, readSettings, subscribeToRecords } from '../../api/records';
import { onSignOut } from '../../api/session';
import { notifier } from '../../platform/notifier';
import type { NotifierAccess, NotifierPayload } from '../../platform/notifier/types';
import { clockStore, readClock } from '../../state/clock';
import { readBoxes } from '../skips/useBoxes';
import { reminderPayload } from './wording';

export interface ScheduledReminder extends NotifierPayload {
  id: string;
  fireAt: number;
}

interface ReminderStatus extends Partial<NotifierAccess> {
  /** What the device has accepted, soonest first. Null until the first run. */
  scheduled: readonly ScheduledReminder[] | null;
  failed: boolean;
}

/** Long enough for the tap behind an edit to be painted first. */
const AFTER_PAINT_MS = 250;
const UNKNOWN: ReminderStatus = { scheduled: null, failed: false };

export const useReminderStatus = create<ReminderStatus>(() => UNKNOWN);

// Empty at launch, so everything is then written again: Android lists alarms that a force stop
// has removed.
const written = new Map<string, string>();
let running = false;
let lastTask: Promise<void> = Promise.resolve();

function inTurn(task: () => Promise<void>): Promise<void> {
  lastTask = lastTask.then(task).catch(() => useReminderStatus.setState({ failed: true }));
  return lastTask;
}

async function remove(ids: readonly string[]): Promise<void> {
  for (const id of ids) written.delete(id);
  await Promise.all(ids.map((id) => notifier.cancel(id)));
}

async function reconcile(): Promise<void> {
  const [access, held] = await Promise.all([notifier.access(), notifier.held()]);
  if (!running) return;
  useReminderStatus.setState(access);
  const clock = readClock();
  const plan = planReminders(
    {
      boxes: readBoxes(clockStore.getState()),
      sales: readRecords('saleEvents'),
      watches: readRecords('watches'),
      hour: readSettings().reminderHour,
    },
    clock,
  );
  // Removing comes first, to make room under the device's limit.
  await remove(staleReminderIds(plan, held, clock.now));

  const scheduled: ScheduledReminder[] = [];
  let failed = false;
  for (const reminder of access.permission === 'granted' ? plan.reminders : []) {
    const id = reminderId(reminder);
    const payload = reminderPayload(reminder, clock.zone);
    // iOS keeps a wall-clock time, so a new zone needs a new trigger even for the same instant.
    const version = JSON.stringify([payload, clock.zone, access.punctual]);
    try {
      if (written.get(id) !== version || !held.includes(id)) {
        await notifier.schedule(id, reminder.fireAt, payload);
        written.set(id, version);
      }
      scheduled.push({ id, fireAt: reminder.fireAt, ...payload });
    } catch {
      failed = true;
    }
  }
  useReminderStatus.setState({ scheduled, failed });
}

async function clear(): Promise<void> {
  useReminderStatus.setState(UNKNOWN, true);
  await remove(await notifier.held());
}

/** Asked before the Dashboard is drawn, so that its notice does not push the cards down later. */
export function readReminderAccess(): void {
  void inTurn(async () => useReminderStatus.setState(await notifier.access()));
}

/** Brings the device's notifications in line with the plan. */
export function reconcileReminders(): Promise<void> {
  return inTurn(reconcile);
}

/** Reconciles now and after every change, until the returned function is called. */
export function runReminders(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const now = (): void => {
    clearTimeout(timer);
    timer = undefined;
    void reconcileReminders();
  };
  const soon = (): void => {
    timer ??= setTimeout(now, AFTER_PAINT_MS);
  };
  running = true;
  soon();
  // Timers stop in the background, so an edit made just before leaving cannot wait for one.
  const leaving = AppState.addEventListener('change', (state) => {
    if (state !== 'active' && timer !== undefined) now();
  });
  const stops = [
    subscribeToRecords(soon),
    // It moves each minute and on every return to the app, which is when a zone or a permission
    // can have changed.
    clockStore.subscribe(soon),
    onSignOut(() => {
      running = false;
      return inTurn(clear);
    }),
  ];
  return () => {
    running = false;
    clearTimeout(timer);
    leaving.remove();
    stops.forEach((stop) => stop());
  };
}
