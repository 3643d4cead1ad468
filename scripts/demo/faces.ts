import type { Face } from '@bookbox/schemas';
import { fileURLToPath } from 'node:url';
import sharp, { type OverlayOptions } from 'sharp';
import { editionOf } from './books';
import { cloth, FOIL, frame, land, leaves, moon, type Scene, sky, stars } from './scenery';

const FONT = fileURLToPath(
  new URL('../../apps/mobile/assets/fonts/SpaceGrotesk-SemiBold.ttf', import.meta.url),
);
const [WIDTH, HEIGHT] = [600, 900];

const landscape = (scene: Scene, radius: number): string =>
  sky(scene) + stars(scene, scene.width / 12, 9) + moon(scene, 0.56, radius) + land(scene);

const DRAWINGS: Record<Face, (scene: Scene) => string> = {
  jacket_front: (scene) => landscape(scene, 105) + frame(scene, 22),
  jacket_spine: (scene) => sky(scene) + land(scene) + moon(scene, 0.92, 14),
  jacket_back: (scene) => sky(scene) + stars(scene, 90, 11) + land(scene) + frame(scene, 22),
  bare_front: (scene) =>
    cloth(scene) +
    stars(scene, 60, 12) +
    moon(scene, 0.5, 90) +
    frame(scene, 26) +
    frame(scene, 38),
  bare_spine: (scene) => cloth(scene) + moon(scene, 0.9, 16) + frame(scene, 12),
  fore_edge: (scene) =>
    sky(scene, 16) + stars(scene, 26, 16) + moon(scene, 0.3, 30) + land(scene) + leaves(scene),
  top_edge: (scene) => sky(scene, 16) + stars(scene, 18, 16) + leaves(scene),
};

/** The words, as large as fits the space, centred on `y`. */
async function lettering(
  words: string,
  [width, height]: [number, number],
  { width: across }: Scene,
  y: number,
  turn = 0,
): Promise<OverlayOptions> {
  const text = `<span foreground="${FOIL}">${words}</span>`;
  const font = { font: 'Space Grotesk SemiBold', fontfile: FONT };
  const { data, info } = await sharp({
    text: { text, ...font, width, height, align: 'centre', rgba: true },
  })
    .rotate(turn)
    .png()
    .toBuffer({ resolveWithObject: true });
  const centred = (middle: number, size: number): number => Math.round(middle - size / 2);
  return { input: data, left: centred(across / 2, info.width), top: centred(y, info.height) };
}

function wordsOn(face: Face, scene: Scene): Promise<OverlayOptions>[] {
  const { title, author } = editionOf(scene.n);
  if (face.endsWith('spine')) return [lettering(title, [620, 44], scene, 380, 90)];
  if (face !== 'jacket_front') return [];
  return [
    lettering(title, [470, 210], scene, 190),
    lettering(author.toUpperCase(), [400, 26], scene, 835),
  ];
}

/** One face of the nth demo book, as a JPEG. */
export async function drawFace(n: number, face: Face): Promise<Buffer> {
  const depth = 120 + (n % 4) * 18;
  const width = face.endsWith('spine') || face === 'fore_edge' ? depth : WIDTH;
  const scene = { n, width, height: face === 'top_edge' ? depth : HEIGHT };
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${scene.height}">
    ${DRAWINGS[face](scene)}</svg>`;
  return sharp(Buffer.from(svg))
    .composite(await Promise.all(wordsOn(face, scene)))
    .jpeg({ quality: 92 })
    .toBuffer();
}
