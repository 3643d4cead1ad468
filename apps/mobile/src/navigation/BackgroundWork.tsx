import { useEffect } from 'react';
import { runPhotoUpkeep } from '../api/photos/upkeep';
import { useReminders } from '../features/reminders/useReminders';
import { useLookUps } from '../features/scan/useLookUps';
import { afterPaint } from '../state/afterPaint';
import { runClock } from '../state/clock';
import { useLaterScreens } from './LaterScreen';

/** What runs for as long as someone is signed in, whichever screen is showing. */
export function BackgroundWork(): null {
  useEffect(() => afterPaint(useLaterScreens.load), []);
  useEffect(runClock, []);
  useEffect(runPhotoUpkeep, []);
  useReminders();
  useLookUps();
  return null;
}
