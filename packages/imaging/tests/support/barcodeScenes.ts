import type { LuminanceImage } from '../../src/luminance';
import { photographBarcode, randomCode, seededRandom, type Scene } from './barcodeFrames';

type Between = (low: number, high: number) => number;

/** What goes wrong in a shop. Each comes on top of a hand-held shot at any angle. */
export const CONDITIONS = {
  'hand-held': () => ({}),
  'soft focus': (between) => ({ defocus: between(0.8, 1.6) }),
  'out of focus': (between) => ({ defocus: between(1.6, 2.4) }),
  'far out of focus': (between) => ({ defocus: between(2.4, 3.6) }),
  shaken: (between) => ({ shake: between(1.5, 4) }),
  tilted: (between) => ({
    yaw: between(-0.12, 0.12),
    pitch: between(-0.2, 0.2),
    curve: between(0, 0.06),
    defocus: between(0, 1.2),
  }),
  'glare and shadow': (between) => ({
    glare: between(0.4, 2),
    shadow: between(0, 0.8),
    defocus: between(0, 1.2),
  }),
  'low light': (between) => ({
    exposure: between(0.02, 0.08),
    gamma: 2.2,
    noise: between(4, 10),
    defocus: between(0, 1.4),
  }),
  distant: (between) => ({ modulePixels: between(1.2, 1.9) }),
  'all at once': (between) => ({
    defocus: between(1, 2.6),
    shake: between(0, 2),
    glare: between(0, 0.8),
    shadow: between(0, 0.6),
    exposure: between(0.1, 0.5),
    noise: between(2, 7),
    yaw: between(-0.08, 0.08),
  }),
} satisfies Record<string, (between: Between) => Partial<Scene>>;

export type Condition = keyof typeof CONDITIONS;

export function generatedShot(
  condition: Condition,
  prefix: string,
  seed: number,
): { code: string; image: LuminanceImage } {
  const random = seededRandom(seed);
  const between: Between = (low, high) => low + (high - low) * random();
  const code = randomCode(prefix, random);
  const image = photographBarcode(code, {
    seed,
    modulePixels: between(2.2, 3.6),
    barHeight: between(25, 65),
    angle: between(0, 2 * Math.PI),
    yaw: between(-0.04, 0.04),
    pitch: between(-0.06, 0.06),
    inkSpread: between(-0.1, 0.15),
    gamma: between(1.4, 2.4),
    exposure: between(0.4, 1),
    noise: between(1, 4),
    ...CONDITIONS[condition](between),
  });
  return { code, image };
}
