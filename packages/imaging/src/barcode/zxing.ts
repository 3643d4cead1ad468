// Deep imports keep ZXing's other formats out of the bundle.
import BitArray from '@zxing/library/esm/core/common/BitArray';
import EAN13Reader from '@zxing/library/esm/core/oned/EAN13Reader';
import type { BarEdge } from './barEdges';

export const DIGIT_WIDTHS: Int32Array[] = EAN13Reader.L_PATTERNS;

const BITS_PER_SAMPLE = 4;
const MARGIN = 200;
const reader = new EAN13Reader();

interface SharpReading {
  code: string;
  /** The positions of the code's 60 edges. */
  at: number[];
}

export const hasRightCheckDigit = (code: string): boolean => EAN13Reader.checkChecksum(code);

function readForwards(edges: BarEdge[]): SharpReading | null {
  const alternating: BarEdge[] = [];
  for (const edge of edges) {
    const last = alternating[alternating.length - 1];
    if ((last?.slope ?? 1) * edge.slope < 0) alternating.push(edge);
    else if (last && edge.slope / last.slope > 1) alternating[alternating.length - 1] = edge;
  }
  if (alternating.length < 60) return null;
  const origin = alternating[0]!.at;
  const bits = alternating.map(
    ({ at }) => MARGIN + Math.round(Math.abs(at - origin) * BITS_PER_SAMPLE),
  );
  const row = new BitArray(bits[bits.length - 1]! + MARGIN);
  for (let i = 0; i + 1 < bits.length; i += 2) row.setRange(bits[i]!, bits[i + 1]!);
  try {
    const result = reader.decodeRow(0, row);
    const guardCentre = result.getResultPoints()[0]!.getX();
    const first = 2 * Math.floor((bits.findIndex((bit) => bit > guardCentre) - 1) / 2);
    const at = alternating.slice(first, first + 60).map((edge) => edge.at);
    return at.length === 60 ? { code: result.getText(), at } : null;
  } catch {
    // ZXing reports "no barcode" by throwing.
    return null;
  }
}

/** ZXing's reading of a scanline's edges, either way up. */
export function readSharpEdges(edges: BarEdge[]): SharpReading | null {
  return (
    readForwards(edges) ??
    readForwards(edges.map(({ at, slope }) => ({ at, slope: -slope })).reverse())
  );
}
