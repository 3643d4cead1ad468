import { foldText } from '../library/foldText';
import { parseIsbn } from '../library/isbn';

export interface TitleParts {
  title: string;
  series: string | null;
  seriesIndex: number | null;
}

/** Goodreads' "(Series, #2)" or "(Series #1-3; Other, #5)". The name may hold its own brackets. */
const SERIES_SUFFIX =
  /^(.*\S) ?\(((?:[^()#]|\([^()#]*\))+?),? ?#(\d[^();]*)(?:;(?:[^()]|\([^()]*\))*)?\)$/;

/** A position in a series, or null for a range such as an omnibus's "1-3". */
export function seriesPosition(text: string): number | null {
  const position = /^#?(\d{1,5}(?:[.,]\d+)?)$/.exec(text.trim())?.[1];
  return position ? Number(position.replace(',', '.')) : null;
}

export function splitSeries(text: string): TitleParts {
  const [, title, series, position] = (text.includes('#') && SERIES_SUFFIX.exec(text)) || [];
  if (!title || !series?.trim() || !position)
    return { title: text, series: null, seriesIndex: null };
  return { title, series: series.trim(), seriesIndex: seriesPosition(position) };
}

/** Undoes Goodreads' `="…"` guard and what spreadsheets do to numbers, unless digits were lost. */
export function isbnFromCell(cell: string): string | null {
  const code = cell
    .replace(/[="'’]/g, '')
    .replace(/^(\d)[.,](\d{12})E\+?12$/i, '$1$2')
    .replace(/[.,]0{1,2}$/, '')
    .replace(/[., ](?=\d{3}\b)/g, '');
  return parseIsbn(/^\d{6,8}[\dX]$/i.test(code) ? code.padStart(10, '0') : code);
}

/** "Yes", "TRUE", a tick or a count above zero. */
export function isYes(cell: string): boolean {
  return /^(y|yes|true|x|✓|owned)$/i.test(cell) || Number.parseFloat(cell) > 0;
}

/** One spelling for "Currently Reading" and "currently-reading". */
export function statusKey(cell: string): string {
  return foldText(cell).replace(/ /g, '-');
}
