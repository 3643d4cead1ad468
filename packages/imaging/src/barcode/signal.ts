const SLAB = 1 << 14;
let slab = new ArrayBuffer(0);
let used = SLAB;

/** A new array of zeros. Cutting them from a shared slab is several times faster than `new`. */
export function zeros(length: number): Float64Array {
  if (used + length > SLAB) {
    slab = new ArrayBuffer(8 * Math.max(SLAB, length));
    used = 0;
  }
  used += length;
  return new Float64Array(slab, 8 * (used - length), length);
}

/** `totals[i]` is the sum of the first `i` values. */
export function runningTotals(values: Float64Array): Float64Array {
  const totals = zeros(values.length + 1);
  for (let i = 0; i < values.length; i++) totals[i + 1] = totals[i]! + values[i]!;
  return totals;
}

function boxMean(values: Float64Array, radius: number): Float64Array {
  const length = values.length;
  const means = zeros(length);
  let sum = 0;
  let count = 0;
  for (; count < radius && count < length; count++) sum += values[count]!;
  for (let i = 0; i < length; i++) {
    if (i + radius < length) {
      sum += values[i + radius]!;
      count++;
    }
    if (i > radius) {
      sum -= values[i - radius - 1]!;
      count--;
    }
    means[i] = sum / count;
  }
  return means;
}

/** The mean around each value, under a triangle that reaches twice `radius` each way. */
export function localMean(values: Float64Array, radius: number): Float64Array {
  return boxMean(boxMean(values, radius), radius);
}

export function product(a: Float64Array, b: Float64Array): Float64Array {
  const result = zeros(a.length);
  for (let i = 0; i < a.length; i++) result[i] = a[i]! * b[i]!;
  return result;
}

export function dot(a: Float64Array, b: Float64Array): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i]! * b[i]!;
  return sum;
}

/** The mix of `columns` nearest to `target`. `damping` holds each weight towards zero. */
export function leastSquares(
  columns: Float64Array[],
  target: Float64Array,
  damping: number,
): number[] {
  const size = columns.length;
  const rows = columns.map(() => zeros(size + 1));
  columns.forEach((column, i) => {
    for (let j = 0; j <= i; j++) rows[i]![j] = rows[j]![i] = dot(column, columns[j]!);
    rows[i]![i]! += damping;
    rows[i]![size] = dot(column, target);
  });
  rows.forEach((pivot, i) => {
    for (const row of rows) {
      if (row === pivot) continue;
      const factor = row[i]! / pivot[i]!;
      for (let j = i; j <= size; j++) row[j]! -= factor * pivot[j]!;
    }
  });
  return rows.map((row, i) => row[size]! / row[i]!);
}
