import { zeros } from './signal';
import { GLYPHS, overlapsInto, type DigitCosts } from './glyphs';
import { DRAWN_DIGITS } from './symbology';

export interface Guess {
  code: string;
  error: number;
}

/** The digits that fit best, whatever their check digit. */
export function likeliestDigits(costs: DigitCosts): Guess {
  const from = zeros(DRAWN_DIGITS * 10);
  const errors = zeros((DRAWN_DIGITS + 1) * 10);
  for (let place = 0; place < DRAWN_DIGITS; place++) {
    const table = overlapsInto(costs, place);
    const row = place * 10;
    for (let digit = 0; digit < 10; digit++) {
      let least = Infinity;
      for (let before = 0; before < 10; before++) {
        const error = errors[row + before]! + table[before * GLYPHS + digit]!;
        if (error >= least) continue;
        least = error;
        from[row + digit] = before;
      }
      errors[row + 10 + digit] = least + costs.digits[row + digit]!;
    }
  }
  const last = errors.subarray(DRAWN_DIGITS * 10);
  const error = Math.min(...last);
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
    for (let state = 0; state <= SAME; state++) {
      const sofar = errors[state]!;
      if (sofar === Infinity) continue;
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
  const error = Math.min(...errors.subarray(0, 10));
  let code = '';
  for (let place = DRAWN_DIGITS - 1, state = errors.indexOf(error); place >= 0; place--) {
    code = (state === SAME ? except[place + 1]! : state % 10) + code;
    state = from[place * 101 + state]!;
  }
  return { code: costs.lead + code, error: costs.base + error };
}
