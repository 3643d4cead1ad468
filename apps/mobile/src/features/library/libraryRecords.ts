import type { LibraryRecords, Stamp } from '@bookbox/rules';
import { newId, readRecords } from '../../api/records';
import { readClock } from '../../state/clock';

export function readLibrary(): LibraryRecords {
  return {
    copies: readRecords('copies'),
    editions: readRecords('editions'),
    shelves: readRecords('shelves'),
    series: readRecords('series'),
    photos: readRecords('photos'),
    preorders: readRecords('preorders'),
  };
}

/** For `newCopyChanges` and the other rules that make records. */
export function newStamp(): Stamp {
  return { newId, now: new Date(readClock().now).toISOString() };
}
