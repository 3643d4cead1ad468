/** Where each book of a row starts, and last where the row ends. */
export function bookStarts(widths: readonly number[], margin: number): number[] {
  const starts = [margin];
  let end = margin;
  for (const width of widths) starts.push((end += width));
  return starts;
}

/** The index of the book at `x`. Past either end, it is the book at that end. */
export function bookAt(starts: readonly number[], x: number): number {
  const next = starts.findIndex((start) => start > x);
  return next === -1 ? starts.length - 2 : Math.max(next - 1, 0);
}

/** A book that is dropped on another takes its place: `to` is its index, `gap` where it goes in. */
export function dropAt(
  starts: readonly number[],
  from: number,
  x: number,
): { to: number; gap: number } {
  const to = bookAt(starts, x);
  return { to, gap: starts[to > from ? to + 1 : to] ?? 0 };
}
