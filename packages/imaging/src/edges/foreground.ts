'worklet';

import type { Planes } from './planes';

/** A coarse map of the picture: how far each cell stands out (0 to 1), and its colour's bin. */
export interface Foreground {
  width: number;
  height: number;
  standsOut: Float32Array;
  colourBin: Uint8Array;
}

/** The side of a cell, in pixels of the planes. */
export const CELL = 3;
export const COLOUR_BINS = 8 * 5 * 5;
const SWEEPS = 4;

function toCells(plane: Float32Array, stride: number, width: number, height: number): Float32Array {
  const cells = new Float32Array(width * height);
  for (let y = 0; y < height * CELL; y++) {
    const row = Math.floor(y / CELL) * width;
    for (let x = 0; x < width * CELL; x++) {
      cells[row + ((x / CELL) | 0)]! += plane[y * stride + x]! / (CELL * CELL);
    }
  }
  return cells;
}

/**
 * The minimum barrier distance (Zhang et al., 2015): the least range of values on any path to the
 * picture's border. A table, a wall and a hand reach the border without a step; a book does not.
 */
function barriers(cells: Float32Array, width: number, height: number): Float32Array {
  const barrier = new Float32Array(cells.length);
  for (let y = 1; y < height - 1; y++) barrier.fill(Infinity, y * width + 1, (y + 1) * width - 1);
  const highest = cells.slice();
  const lowest = cells.slice();
  const relax = (at: number, from: number): void => {
    if (barrier[from]! >= barrier[at]!) return;
    const high = Math.max(highest[from]!, cells[at]!);
    const low = Math.min(lowest[from]!, cells[at]!);
    if (high - low >= barrier[at]!) return;
    barrier[at] = high - low;
    highest[at] = high;
    lowest[at] = low;
  };
  for (let sweep = 0; sweep < SWEEPS; sweep++) {
    const step = sweep % 2 === 0 ? 1 : -1;
    for (let count = width; count < cells.length - width; count++) {
      const at = step === 1 ? count : cells.length - 1 - count;
      relax(at, at - step);
      relax(at, at - step * width);
    }
  }
  return barrier;
}

function hueBin(value: number): number {
  return value < -40 ? 0 : value < -12 ? 1 : value <= 12 ? 2 : value <= 40 ? 3 : 4;
}

export function findForeground(planes: Planes): Foreground {
  const width = Math.floor(planes.width / CELL);
  const height = Math.floor(planes.height / CELL);
  const light = toCells(planes.light, planes.width, width, height);
  const red = toCells(planes.red, planes.width, width, height);
  const blue = toCells(planes.blue, planes.width, width, height);
  const ofRed = barriers(red, width, height);
  const ofBlue = barriers(blue, width, height);
  const total = barriers(light, width, height).map((value, at) => value + ofRed[at]! + ofBlue[at]!);

  // Saturates early, so that a bright title stands out little more than the cloth around it.
  const typical = Math.max(6, total.reduce((sum, value) => sum + value, 0) / total.length);
  return {
    width,
    height,
    standsOut: total.map((value) => value ** 2 / (value ** 2 + typical ** 2)),
    colourBin: new Uint8Array(total.length).map(
      (_, at) => (light[at]! >> 5) * 25 + hueBin(red[at]!) * 5 + hueBin(blue[at]!),
    ),
  };
}
