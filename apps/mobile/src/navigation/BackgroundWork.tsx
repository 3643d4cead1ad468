import { useEffect, type ReactNode } from 'react';
import { runPhotoUpkeep } from '../api/photos/upkeep';
import { readBooks } from '../features/library/useBooks';
import { useReminders } from '../features/reminders/useReminders';
import { useLookUps } from '../features/scan/useLookUps';
import { useAfterPaint } from '../state/afterPaint';
import { runClock } from '../state/clock';
import { useLaterScreens } from './LaterScreen';

/** What the first screen does not wait for: the other screens, and the library's records. */
function AfterStart(): null {
  useLaterScreens();
  useEffect(() => void readBooks(), []);
  useLookUps();
  return null;
}

/** What runs for as long as someone is signed in, whichever screen is showing. */
export function BackgroundWork(): ReactNode {
  useEffect(runClock, []);
  useEffect(runPhotoUpkeep, []);
  useReminders();
  return useAfterPaint(true, false) && <AfterStart />;
}
