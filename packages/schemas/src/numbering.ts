import { optionalTextSchema } from './primitives';

/** What a copy's limitation page says. */
export type Numbering =
  | { form: 'number'; number: number; run: number | null }
  | { form: 'letter'; letter: string; run: number | null }
  /** Outside the run, such as "PC" (publisher's copy), or in the collector's own words. */
  | { form: 'text'; text: string };

const COUNT = String.raw`(\d{1,3}(?:[,. ]\d{3})+|\d+)`;
const RUN = String.raw`(?:\s*(?:/|of|out of)\s*${COUNT})?`;
const NUMBER = new RegExp(String.raw`^(?:#|№|n[or°º]\.?|number|copy)?\s*${COUNT}${RUN}$`, 'i');
// "Q" alone is a letter, but "PC" is not: two letters need the word, as in "Letter AA".
const LETTER = new RegExp(String.raw`^(?:letter(?:ed)?\s+([a-z]{1,2})|([a-z]))${RUN}$`, 'i');

const toCount = (digits: string): number => Number(digits.replace(/\D/g, ''));

/** Reads "42/500", "42 of 500", "#42", "Letter Q" or "PC". Null for empty text. */
export function readNumbering(written: string): Numbering | null {
  const text = written.trim();
  if (text === '') return null;

  const [, number, run] = NUMBER.exec(text) ?? [];
  if (number) return { form: 'number', number: toCount(number), run: run ? toCount(run) : null };

  const [, named, bare, letters] = LETTER.exec(text) ?? [];
  const letter = (named ?? bare)?.toUpperCase();
  if (letter) return { form: 'letter', letter, run: letters ? toCount(letters) : null };

  return { form: 'text', text: /^[a-z]{2}$/i.test(text) ? text.toUpperCase() : text };
}

export const numberingSchema = optionalTextSchema(40).refine((text) => {
  const numbering = readNumbering(text);
  return numbering?.form !== 'number' || numbering.number <= (numbering.run ?? Infinity);
}, 'The copy’s number comes first and cannot be above the run, as in 42/500');
