import type { Reminder, ReminderPlan } from './plan';

/** The id says what and when, since ids are all that a device can be trusted to hand back. */
export function reminderId({ subject, fireAt }: Reminder): string {
  return `${subject}@${fireAt}`;
}

/**
 * Which of the device's notifications to remove. One whose time has come is left while its subject
 * matters: it is on show, or Android has yet to deliver it, which can take an hour.
 */
export function staleReminderIds(
  plan: ReminderPlan,
  held: readonly string[],
  now: number,
): string[] {
  const wanted = new Set(plan.reminders.map(reminderId));
  return held.filter((id) => {
    const [subject = '', fireAt] = id.split('@');
    return !wanted.has(id) && !(Number(fireAt) <= now && plan.subjects.has(subject));
  });
}
