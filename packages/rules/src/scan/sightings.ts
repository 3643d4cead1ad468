import { parseIsbn } from '../library';

/** A code that has not been read for this long has left the view. */
const IN_VIEW_MS = 3000;

/** Turns the codes read from single frames into scans. */
export class Sightings {
  private readonly seen = new Map<string, number>();
  private readonly held = new Map<string, number>();

  /**
   * True once for each time a code is brought into view, when one reader has read it from a second
   * frame. Two readers may share a frame, so they do not confirm each other.
   */
  confirms(reader: string, code: string, now: number): boolean {
    for (const times of [this.seen, this.held]) {
      for (const [key, at] of times) if (Math.abs(now - at) > IN_VIEW_MS) times.delete(key);
    }
    const sighting = `${reader} ${code}`;
    const isSecond = this.seen.has(sighting);
    const isHeld = this.held.has(code);
    this.seen.set(sighting, now);
    if (isHeld || isSecond) this.held.set(code, now);
    if (isHeld || !isSecond) return false;
    // A shop's code beside an ISBN that was just read needs no hint.
    return parseIsbn(code) !== null || ![...this.held.keys()].some(parseIsbn);
  }
}
