import {
  buildLedger,
  perRecord,
  type BoxState,
  type Ledger,
  type PreorderEntry,
} from '@bookbox/rules';
import { usePreorders } from '../preorders/usePreorders';
import { useBoxes } from '../skips/useBoxes';

const ledgerOf = perRecord((boxes: readonly BoxState[]) =>
  perRecord((preorders: readonly PreorderEntry[]) => buildLedger(boxes, preorders)),
);

export function useLedger(): Ledger {
  return ledgerOf(useBoxes())(usePreorders());
}
