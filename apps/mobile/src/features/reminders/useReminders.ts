import { useEffect } from 'react';
import { notifier } from '../../platform/notifier';
import { runReminders } from './reconciler';
import { useOpenTarget } from './useOpenTarget';

/** Keeps the device's reminders current and follows taps on them. Mounted once, while signed in. */
export function useReminders(): void {
  const open = useOpenTarget();
  useEffect(runReminders, []);
  useEffect(() => notifier.onTap(open), [open]);
}
