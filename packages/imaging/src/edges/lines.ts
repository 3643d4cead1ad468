'worklet';

import { CELL, type Foreground } from './foreground';
import type { Line } from './geometry';
import { indexAt } from './planes';
import type { Ridges } from './ridges';

const ANGLES = 180;
/** A ridge pixel votes for lines within this many degrees of its own direction. */
const VOTE_SPREAD = 7;
const FEWEST_VOTES = 2.5;
/** Wood grain and tile joints are long, so edges away from what stands out count for less. */
const BACKGROUND_VOTE = 0.15;
const MAX_LINES = 48;
/** Rows of text or planks would otherwise crowd out the short ends of a spine. */
const MAX_LINES_A_DIRECTION = 20;
const SAME_DIRECTION = Math.cos(Math.PI / 9);

interface Voter {
  x: number;
  y: number;
  angle: number;
  weight: number;
}

function listVoters(ridges: Ridges, map: Foreground): Voter[] {
  const { width, height, strength, acrossX, acrossY } = ridges;
  const voters: Voter[] = [];
  for (let at = 0; at < strength.length; at++) {
    if (strength[at] === 0) continue;
    const x = (at % width) + 0.5;
    const y = Math.floor(at / width) + 0.5;
    const dx = acrossX[at]!;
    const dy = acrossY[at]!;
    const ahead = map.standsOut[indexAt(map, x / CELL + dx, y / CELL + dy)]!;
    const behind = map.standsOut[indexAt(map, x / CELL - dx, y / CELL - dy)]!;
    const interest = Math.max(ahead, behind) - Math.min(ahead, behind) / 2;
    voters.push({
      x: x - width / 2,
      y: y - height / 2,
      angle: Math.round((Math.atan2(dy, dx) / Math.PI + 2) * ANGLES) % ANGLES,
      weight: strength[at]! * (BACKGROUND_VOTE + interest),
    });
  }
  return voters;
}

/**
 * The strongest straight lines, by a Hough transform. A line takes its voters' votes with it, so
 * that one long edge is not found again at every nearby angle.
 */
export function findLines(ridges: Ridges, map: Foreground): Line[] {
  const { width, height } = ridges;
  const reach = Math.ceil(Math.hypot(width, height) / 2) + 2;
  const span = 2 * reach;
  const cosines = new Float64Array(ANGLES).map((_, at) => Math.cos((at * Math.PI) / ANGLES));
  const sines = new Float64Array(ANGLES).map((_, at) => Math.sin((at * Math.PI) / ANGLES));
  const votes = new Float32Array(ANGLES * span);
  const byAngle = Array.from({ length: ANGLES }, (): Voter[] => []);

  const vote = ({ x, y, angle, weight }: Voter, sign: number): void => {
    for (let turn = -VOTE_SPREAD; turn <= VOTE_SPREAD; turn++) {
      const row = (angle + turn + ANGLES) % ANGLES;
      const cell = row * span + ((x * cosines[row]! + y * sines[row]! + reach) | 0);
      votes[cell]! += sign * weight;
      votes[cell + 1]! += sign * weight;
    }
  };
  for (const voter of listVoters(ridges, map)) {
    byAngle[voter.angle]!.push(voter);
    vote(voter, 1);
  }

  // Votes only fall, so each angle's peak needs finding again only when it has lost some.
  const peakCell = new Int32Array(ANGLES);
  const peakVotes = new Float32Array(ANGLES).fill(Infinity);
  const lines: Line[] = [];
  while (lines.length < MAX_LINES) {
    let row = 0;
    for (let at = 1; at < ANGLES; at++) if (peakVotes[at]! > peakVotes[row]!) row = at;
    if (peakVotes[row]! < FEWEST_VOTES) break;
    if (votes[peakCell[row]!] !== peakVotes[row]) {
      let best = row * span;
      for (let at = best; at < (row + 1) * span; at++) if (votes[at]! > votes[best]!) best = at;
      peakCell[row] = best;
      peakVotes[row] = votes[best]!;
      continue;
    }

    const cos = cosines[row]!;
    const sin = sines[row]!;
    const alike = lines.filter(
      (line) => Math.abs(line.cos * cos + line.sin * sin) > SAME_DIRECTION,
    );
    if (alike.length >= MAX_LINES_A_DIRECTION) {
      peakVotes[row] = 0;
      continue;
    }
    const offset = (peakCell[row]! % span) - reach;
    lines.push({ cos, sin, offset: offset + (cos * width + sin * height) / 2 });
    for (let turn = -2 * VOTE_SPREAD; turn <= 2 * VOTE_SPREAD; turn++) {
      for (const voter of byAngle[(row + turn + ANGLES) % ANGLES]!) {
        if (voter.weight === 0 || Math.abs(voter.x * cos + voter.y * sin - offset) > 1.3) continue;
        vote(voter, -1);
        voter.weight = 0;
      }
    }
  }
  return lines;
}
