const ISBN_MESSAGES = {
  empty: 'Enter the 10 or 13 digits of the ISBN.',
  upc: 'That is a shop barcode, not an ISBN. On a paperback, scan the ISBN inside the cover.',
  sheet_music: 'That number is for sheet music, not for a book.',
  not_a_book: 'That is not a book number. A 13-digit ISBN starts with 978 or 979.',
  check_digit: 'That ISBN does not add up. Check each digit.',
  amazon_id: 'That is an Amazon id. The ISBN is on the copyright page.',
  format: 'An ISBN has 10 or 13 digits.',
};

export type IsbnProblem = keyof typeof ISBN_MESSAGES;

export type IsbnReading =
  | { isbn: string; problem?: undefined; message?: undefined }
  | { isbn: null; problem: IsbnProblem; message: string };

const LABEL = /^\s*ISBN(?:-1[03](?![\d-])|\s?1[03]\s*:|1[03]\s)?/;
// Web pages put direction marks and typographic dashes around the digits that people copy.
const SEPARATORS = /[\s:\-\u00ad\u200b-\u2015\u202a-\u202e\u2212]/g;

/** The last digit of an EAN-13, from its first twelve. */
function eanCheckDigit(digits: string): string {
  let sum = 0;
  for (let at = 0; at < 12; at++) sum += Number(digits[at]) * (at % 2 === 0 ? 1 : 3);
  return String((10 - (sum % 10)) % 10);
}

function isEan13(digits: string): boolean {
  return eanCheckDigit(digits) === digits[12];
}

function isIsbn10(code: string): boolean {
  let sum = 0;
  for (let at = 0; at < 10; at++) sum += (code[at] === 'X' ? 10 : Number(code[at])) * (10 - at);
  return sum > 0 && sum % 11 === 0;
}

function refuse(problem: IsbnProblem): IsbnReading {
  return { isbn: null, problem, message: ISBN_MESSAGES[problem] };
}

/** Reads a book number as scanned or typed: the ISBN-13, or why the value is not one. */
export function readIsbn(text: string): IsbnReading {
  const code = text.normalize('NFKC').toUpperCase().replace(LABEL, '').replace(SEPARATORS, '');
  if (code === '') return refuse('empty');

  if (/^\d{9}[\dX]$/.test(code)) {
    const body = `978${code.slice(0, 9)}`;
    return isIsbn10(code) ? { isbn: body + eanCheckDigit(body) } : refuse('check_digit');
  }

  // A barcode may be followed by a two- or five-digit add-on, usually the price.
  if (/^\d{13}(\d{2}|\d{5})?$/.test(code)) {
    if (!/^97[89]/.test(code)) {
      return refuse(code.startsWith('0') && isEan13(code) ? 'upc' : 'not_a_book');
    }
    if (!isEan13(code)) return refuse('check_digit');
    return code.startsWith('9790') ? refuse('sheet_music') : { isbn: code.slice(0, 13) };
  }

  if (/^(?!97[89])\d{12}(\d{2}|\d{5})?$/.test(code) && isEan13(`0${code}`)) return refuse('upc');
  return refuse(/^B[\dA-Z]{9}$/.test(code) ? 'amazon_id' : 'format');
}

/** The ISBN-13 of a scanned or typed value, or null. */
export function parseIsbn(text: string): string | null {
  return readIsbn(text).isbn;
}
