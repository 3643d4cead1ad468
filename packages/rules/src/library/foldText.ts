/** Letters that Unicode does not split into a base letter and an accent. */
const PLAIN_SPELLINGS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '&': ' and ',
};
const RESPELLED = new RegExp(`[${Object.keys(PLAIN_SPELLINGS).join('')}]`, 'g');

// Only marks that writers leave out at will. In Japanese, Hindi or Thai a mark makes another word.
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u0591-\u05bd]|[\u05c1\u05c2]|[\u064b-\u0655]/g;
const APOSTROPHES = /['`´‘’ʼ]/g;
const BETWEEN_WORDS = /[^\p{L}\p{N}\p{M}]+/gu;

/** Text for comparing and searching: words without case, accents or punctuation, in any script. */
export function foldText(text: string): string {
  // Most titles and names are plain words, and need none of the Unicode work.
  if (/^[a-z\d]+(?: [a-z\d]+)*$/i.test(text)) return text.toLowerCase();
  const folded = text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(RESPELLED, (letter) => PLAIN_SPELLINGS[letter] ?? letter)
    .replace(BETWEEN_WORDS, ' ')
    .trim();
  // A name made only of symbols, such as an emoji, is still a name.
  return folded || text.trim();
}

/** Equal for two spellings of one name: "Spider-Man" and "spiderman". */
export function nameKey(text: string): string {
  return foldText(text).replace(/ /g, '');
}
