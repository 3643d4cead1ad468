import { readIsbn, Sightings } from '@bookbox/rules';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Vibration } from 'react-native';
import { addToBatch, useScanBatch } from './batchStore';

export type ScanMode = 'one' | 'many';

/** What the last code led to. */
export type ScanEvent =
  { kind: 'shown' | 'added' | 'again'; isbn: string } | { kind: 'refused'; message: string };

interface Scanner {
  mode: ScanMode;
  last: ScanEvent | null;
  sightings: Sightings;
  /** True for a moment after a book was read. */
  hasFound: boolean;
  setMode(mode: ScanMode): void;
  accept(code: string): Promise<void>;
  clear(): void;
}

const BUZZ_MS = 40;
const FLASH_MS = 900;

/** Takes a scanned or typed code. An unsaved batch reopens in batch mode. */
export function useScanner(): Scanner {
  const { t } = useTranslation('scan');
  const [mode, setMode] = useState<ScanMode>(
    useScanBatch.getState().books.length > 0 ? 'many' : 'one',
  );
  const [last, setLast] = useState<ScanEvent | null>(null);
  const [sightings, setSightings] = useState(() => new Sightings());
  const [faded, setFaded] = useState(last);
  useEffect(() => {
    const timer = setTimeout(() => setFaded(last), FLASH_MS);
    return () => clearTimeout(timer);
  }, [last]);

  async function accept(code: string): Promise<void> {
    const { isbn, message } = readIsbn(code);
    if (isbn === null) {
      AccessibilityInfo.announceForAccessibility(message);
      return setLast({ kind: 'refused', message });
    }
    const isListed = useScanBatch.getState().books.some((book) => book.isbn === isbn);
    const kind = mode === 'one' ? 'shown' : isListed ? 'again' : 'added';
    if (kind === 'added' && !(await addToBatch({ isbn }))) return;
    if (kind !== 'shown') AccessibilityInfo.announceForAccessibility(t(`batch.${kind}`));
    if (kind !== 'again') Vibration.vibrate(BUZZ_MS);
    setLast({ kind, isbn });
  }

  return {
    mode,
    last,
    sightings,
    hasFound: last !== null && last !== faded && last.kind !== 'refused',
    setMode(next) {
      if (next === mode) return;
      setMode(next);
      setLast(null);
      // The book in hand counts as new, or it would have to leave the view first.
      setSightings(new Sightings());
    },
    accept,
    clear: () => setLast(null),
  };
}
