import { zeros } from './signal';
import { GLYPHS, overlapsInto, type DigitCosts } from './glyphs';
import { DRAWN_DIGITS } from './symbology';

export interface Guess {
  code: string;
  error: number;
}

function leastOfTen(errors: Float64Array, from: number): number {
  let least = errors[from]!;
  for (let i = from + 1; i < from + 10 && i < errors.length; i++) {
    if (errors[i]! < least) least = errors[i]!;
  }
  return least;
}

/** The digits that fit best, whatever their check digit. */
export function likeliestDigits(costs: DigitCosts): Guess {
  const from = zeros(DRAWN_DIGITS * 10);
  const errors = zeros((DRAWN_DIGITS + 1) * 10).fill(Infinity, 10);
  for (let place = 0; place < DRAWN_DIGITS; place++) {
    const table = overlapsInto(costs, place);
    const row = place * 10;
    const cutoff = leastOfTen(errors, row) + costs.slack;
    for (let before = 0; before < (place ? 10 : 1); before++) {
      const sofar = errors[row + before]!;
      if (sofar > cutoff) continue;
      for (let digit = 0; digit < 10; digit++) {
        const error = sofar + table[before * GLYPHS + digit]! + costs.digits[row + digit]!;
        if (error >= errors[row + 10 + digit]!) continue;
        errors[row + 10 + digit] = error;
        from[row + digit] = before;
      }
    }
  }
  const last = errors.subarray(DRAWN_DIGITS * 10);
  const error = leastOfTen(last, 0);
  let code = '';
  for (let place = DRAWN_DIGITS - 1, digit = last.indexOf(error); place >= 0; place--) {
    code = digit + code;
    digit = from[place * 10 + digit]!;
  }
  return { code: costs.lead + code, error: costs.base + error };
}

/** The code with a right check digit that fits best, other than `except`. */
export function likeliestValidCode(costs: DigitCosts, except = ''): Guess {
  // A state is the checksum so far and the last digit. State 100 is the path that spells `except`.
  const SAME = 100;
  const from = new Uint8Array(DRAWN_DIGITS * 101);
  let errors = zeros(101).fill(Infinity);
  let sameSum = costs.lead;
  errors[except[0] === String(costs.lead) ? SAME : costs.lead * 10] = 0;
  for (let place = 0; place < DRAWN_DIGITS; place++) {
    const table = overlapsInto(costs, place);
    const weight = place % 2 ? 1 : 3;
    const sameDigit = Number(except[place + 1] ?? 0);
    const next = zeros(101).fill(Infinity);
    let cutoff = Infinity;
    for (let state = 0; state <= SAME; state++) {
      if (state % 10 === 0) cutoff = leastOfTen(errors, state) + costs.slack;
      const sofar = errors[state]!;
      if (sofar === Infinity || sofar > cutoff) continue;
      const sum = state === SAME ? sameSum : (state / 10) | 0;
      const row = (state === SAME ? Number(except[place]) : state % 10) * GLYPHS;
      for (let digit = 0; digit < 10; digit++) {
        const error = sofar + table[row + digit]! + costs.digits[place * 10 + digit]!;
        const to =
          state === SAME && digit === sameDigit ? SAME : ((sum + weight * digit) % 10) * 10 + digit;
        if (error >= next[to]!) continue;
        next[to] = error;
        from[place * 101 + to] = state;
      }
    }
    sameSum += weight * sameDigit;
    errors = next;
  }
  const error = leastOfTen(errors, 0);
  let code = '';
  for (let place = DRAWN_DIGITS - 1, state = errors.indexOf(error); place >= 0; place--) {
    code = (state === SAME ? except[place + 1]! : state % 10) + code;
    state = from[place * 101 + state]!;
  }
  return { code: costs.lead + code, error: costs.base + error };
}
