import type { LuminanceImage } from '../../src/luminance';

// Written out from the standard, so that the tests do not share the decoder's tables.
const LEFT =
  '0001101 0011001 0010011 0111101 0100011 0110001 0101111 0111011 0110111 0001011'.split(' ');
const PARITY = 'LLLLLL LLGLGG LLGGLG LLGGGL LGLLGG LGGLLG LGGGLL LGLGLG LGLGGL LGGLGL'.split(' ');
const PRICE_ADD_ON = '10110110001010011001010010011010010111010001011';

/** How a barcode is photographed. Lengths are in modules unless they say pixels. */
export interface Scene {
  width: number;
  height: number;
  modulePixels: number;
  barHeight: number;
  angle: number;
  /** How much nearer one end, or the top, is than the centre. */
  yaw: number;
  pitch: number;
  curve: number;
  inkSpread: number;
  /** The radius of the lens's blur disc. */
  defocus: number;
  shake: number;
  glare: number;
  shadow: number;
  exposure: number;
  gamma: number;
  /** In grey levels. */
  noise: number;
  seed: number;
}

const PLAIN: Scene = {
  width: 560,
  height: 420,
  modulePixels: 3,
  barHeight: 50,
  angle: 0,
  yaw: 0,
  pitch: 0,
  curve: 0,
  inkSpread: 0,
  defocus: 0,
  shake: 0,
  glare: 0,
  shadow: 0,
  exposure: 0.8,
  gamma: 2.2,
  noise: 1,
  seed: 1,
};

export function seededRandom(seed: number): () => number {
  let state = Math.imul(seed + 1, 0x9e3779b1);
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    const mixed = Math.imul(state ^ (state >>> 15), state | 1);
    return (Math.imul(mixed ^ (mixed >>> 13), 0x85ebca6b) >>> 0) / 2 ** 32;
  };
}

export function randomCode(prefix: string, random: () => number): string {
  let code = prefix;
  while (code.length < 12) code += Math.floor(random() * 10);
  const sum = [...code].reduce((total, digit, i) => total + Number(digit) * (i % 2 ? 3 : 1), 0);
  return code + ((10 - (sum % 10)) % 10);
}

function modulesOf(code: string): string {
  const digits = [...code.slice(1)].map((digit, place) => {
    const left = LEFT[Number(digit)]!;
    const right = [...left].map((bit) => 1 - Number(bit));
    if (place >= 6) return right.join('');
    return PARITY[Number(code[0])]![place] === 'L' ? left : right.reverse().join('');
  });
  return `101${digits.slice(0, 6).join('')}01010${digits.slice(6).join('')}101`;
}

/** Averages each pixel with the runs to its sides, `halves[dy]` wide, in the rows around it. */
function blur(light: Float32Array, width: number, halves: number[]): Float32Array {
  const totals = new Float64Array(light.length + 1);
  for (let i = 0; i < light.length; i++) totals[i + 1] = totals[i]! + light[i]!;
  const totalAt = (at: number): number => {
    const inside = Math.min(light.length - 1, Math.max(0, at));
    return totals[inside | 0]! + light[inside | 0]! * (inside - (inside | 0));
  };
  const area = halves.reduce((sum, half) => sum + 2 * half, 0);
  return light.map((_, i) => {
    let sum = 0;
    for (let row = 0; row < halves.length; row++) {
      const centre = i + 0.5 + (row - (halves.length - 1) / 2) * width;
      sum += totalAt(centre + halves[row]!) - totalAt(centre - halves[row]!);
    }
    return sum / area;
  });
}

/** A back cover with text, a label, the code and a price add-on, as a camera would see it. */
export function photographBarcode(code: string, changes: Partial<Scene> = {}): LuminanceImage {
  const scene = { ...PLAIN, ...changes };
  const { width, height, modulePixels, barHeight, inkSpread } = scene;
  const random = seededRandom(scene.seed);
  const bars = [...`${modulesOf(code)}000000000${PRICE_ADD_ON}`].map(Number);
  const letters = Array.from({ length: 997 }, () => random() < 0.35);
  const cover = 0.05 + 0.8 * random();
  const [glareU, glareV, shadowU] = [95 * random(), barHeight * (random() - 0.5), 95 * random()];
  const [cos, sin] = [Math.cos(scene.angle) / modulePixels, Math.sin(scene.angle) / modulePixels];

  const printed = (u: number, v: number): number => {
    const beyond = Math.abs(v) - barHeight / 2;
    const letter = letters[Math.abs(Math.floor(u / 1.3) * 31 + Math.floor(v / 1.8) * 57) % 997];
    if (u < -10 || u > 158 || beyond > 12)
      return letter && (v + 999) % 12 < 7 ? 0.9 - cover : cover;
    if (beyond > 0) return letter && beyond > 1 && beyond < 9 && u > -6 ? 0.08 : 1;
    const [a, b] = [bars[Math.floor(u - inkSpread)], bars[Math.floor(u + inkSpread)]];
    return (inkSpread > 0 ? a || b : a && b) ? 0.06 : 1;
  };

  let light: Float32Array = new Float32Array(width * height);
  for (let i = 0; i < light.length; i++) {
    let [u, v, sum] = [0, 0, 0];
    for (let part = 0; part < 5; part++) {
      const x = (i % width) + part / 5 - width / 2;
      const y = Math.floor(i / width) + ((part * 2) % 5) / 5 - height / 2;
      const across = x * cos + y * sin;
      const along = y * cos - x * sin;
      const depth = Math.max(0.2, 1 + (scene.yaw * across + scene.pitch * along) / 47.5);
      u = 47.5 + (across / depth) * (1 + scene.curve * ((across / 47.5) ** 2 - 1));
      v = along / depth;
      sum += printed(u, v) / 5;
    }
    const shade = 1 - scene.shadow / (1 + Math.exp((shadowU - u + v / 2) / 6));
    light[i] = sum * shade + scene.glare * Math.exp(-((u - glareU) ** 2 + (v - glareV) ** 2) / 400);
  }

  const radius = scene.defocus * modulePixels;
  if (radius > 0.5) {
    const rows = Math.floor(radius);
    const halves = Array.from({ length: 2 * rows + 1 }, (_, row) =>
      Math.sqrt(radius ** 2 - (row - rows) ** 2),
    );
    light = blur(light, width, halves);
  }
  if (scene.shake) light = blur(light, width, [(scene.shake * modulePixels) / 2]);
  light = blur(light, width, [0.3, 0.9, 0.3]);

  const data = new Uint8Array(light.length);
  for (let i = 0; i < data.length; i++) {
    const grain = 2 * scene.noise * (random() + random() + random() - 1.5);
    const grey = 255 * (scene.exposure * light[i]!) ** (1 / scene.gamma) + grain;
    data[i] = Math.max(0, Math.min(255, Math.round(grey)));
  }
  return { data, width, height };
}
