import { useEffect } from 'react';
import { runClock } from '../state/clock';

/** What runs for as long as someone is signed in, whichever screen is showing. */
export function BackgroundWork(): null {
  useEffect(runClock, []);
  return null;
}
