import { buildLedger, perRecord, type BoxState, type Ledger } from '@bookbox/rules';
import type { Preorder } from '@bookbox/schemas';
import { useRecords } from '../../api/records';
import { useBoxes } from '../skips/useBoxes';

const ledgerOf = perRecord((boxes: readonly BoxState[]) =>
  perRecord((preorders: readonly Preorder[]) => buildLedger(boxes, preorders)),
);

export function useLedger(): Ledger {
  return ledgerOf(useBoxes())(useRecords('preorders'));
}
