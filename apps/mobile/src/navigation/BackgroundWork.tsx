import { useEffect } from 'react';
import { runPhotoUpkeep } from '../api/photos/upkeep';
import { useReminders } from '../features/reminders/useReminders';
import { useLookUps } from '../features/scan/useLookUps';
import { runClock } from '../state/clock';

/** What runs for as long as someone is signed in, whichever screen is showing. */
export function BackgroundWork(): null {
  useEffect(runClock, []);
  useEffect(runPhotoUpkeep, []);
  useReminders();
  useLookUps();
  return null;
}
