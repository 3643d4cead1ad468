import { DIGIT_WIDTHS } from './zxing';

/** An EAN-13 is 95 modules wide: three guards and twelve drawn digits of 7 modules each. */
export const MODULES = 95;
export const DIGIT_MODULES = 7;
export const DRAWN_DIGITS = 12;
export const GUARD_EDGES = [0, 1, 2, 3, 46, 47, 48, 49, 92, 93, 94, 95];

/** The first digit is not drawn: it says which of the next six are mirrored. */
const MIRRORED = [
  '000000',
  '001011',
  '001101',
  '001110',
  '010011',
  '011001',
  '011100',
  '010101',
  '010110',
  '011010',
];

export const digitStart = (place: number): number => (place < 6 ? 3 : 8) + place * DIGIT_MODULES;

/** Glyphs 0–9 are the left digits, 10–19 their mirrored forms and 20–29 the right digits. */
export const firstGlyph = (lead: number, place: number): number =>
  place < 6 ? 10 * Number(MIRRORED[lead]![place]) : 20;

/** Where each glyph's two bars start and end. */
export const GLYPH_EDGES: number[][] = Array.from({ length: 30 }, (_, glyph) => {
  const widths = Array.from(DIGIT_WIDTHS[glyph % 10]!);
  if (glyph >= 10 && glyph < 20) widths.reverse();
  let at = 0;
  const ends = widths.map((width) => (at += width));
  return glyph < 20 ? ends : [0, ...ends.slice(0, 3)];
});

/** The 60 edges of a code in order, in modules: even ones start a bar, odd ones end it. */
export function codeEdges(code: string): number[] {
  const edges = GUARD_EDGES.slice(0, 4);
  for (let place = 0; place < DRAWN_DIGITS; place++) {
    if (place === 6) edges.push(...GUARD_EDGES.slice(4, 8));
    const glyph = firstGlyph(Number(code[0]), place) + Number(code[place + 1]);
    for (const edge of GLYPH_EDGES[glyph]!) edges.push(digitStart(place) + edge);
  }
  return edges.concat(GUARD_EDGES.slice(8));
}
