import { useEffect } from 'react';
import { useReminders } from '../features/reminders/useReminders';
import { runClock } from '../state/clock';

/** What runs for as long as someone is signed in, whichever screen is showing. */
export function BackgroundWork(): null {
  useEffect(runClock, []);
  useReminders();
  return null;
}
