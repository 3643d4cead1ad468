import { buildLedger, type Ledger } from '@bookbox/rules';
import { useMemo } from 'react';
import { usePreorders } from '../preorders/usePreorders';
import { useBoxes } from '../skips/useBoxes';

export function useLedger(): Ledger {
  const boxes = useBoxes();
  const preorders = usePreorders();
  return useMemo(() => buildLedger(boxes, preorders), [boxes, preorders]);
}
