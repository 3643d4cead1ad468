import type { Face } from '@bookbox/schemas';
import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { blank, drawQuad, wholeOf } from '../../../../../packages/imaging/tests/support/scenes';
import type { Caller } from '../../../../server/tests/support/caller';
import { addPhoto } from '../../../../server/tests/support/photos';
import { type Colour, colourAt, nearly, type Paint, toPng } from './photos';

const GREY: Colour = [138, 138, 138];
/** In the top left quarter of every face, which shows a photo that is turned or mirrored. */
const MARK: Colour = [20, 20, 20];

export const LOOKS: Record<Face, { size: [number, number]; colour: Colour }> = {
  jacket_front: { size: [400, 600], colour: [30, 40, 160] },
  jacket_spine: { size: [120, 600], colour: [20, 130, 150] },
  jacket_back: { size: [400, 600], colour: [110, 30, 160] },
  bare_front: { size: [400, 600], colour: [20, 120, 40] },
  bare_spine: { size: [120, 600], colour: [120, 110, 10] },
  fore_edge: { size: [120, 600], colour: [190, 20, 40] },
  top_edge: { size: [400, 120], colour: [190, 20, 150] },
};

export const paintOf =
  (face: Face): Paint =>
  (u, v) =>
    u > 0.15 && u < 0.5 && v > 0.15 && v < 0.5 ? MARK : LOOKS[face].colour;

export function imageOf(face: Face) {
  const image = blank(...LOOKS[face].size);
  drawQuad(image, wholeOf(image), paintOf(face));
  return toPng(image);
}

export async function addFaces(user: Caller, copyId: string, faces: readonly Face[], fields = {}) {
  for (const face of faces) {
    const [width, height] = LOOKS[face].size;
    await addPhoto(user, copyId, face, { width, height, ...fields }, await imageOf(face));
  }
}

export const stage = (page: Page) => page.getByRole('img', { name: 'The book in 3D' });

/** What is drawn on the page's ground: its width over its height, and its four quarters' colours. */
export async function drawn(area: Locator) {
  const { data, info } = await sharp(await area.screenshot())
    .trim()
    .toBuffer({ resolveWithObject: true });
  const quarters = [
    [0.33, 0.33],
    [0.67, 0.33],
    [0.33, 0.67],
    [0.67, 0.67],
  ] as const;
  return {
    aspect: info.width / info.height,
    colours: await Promise.all(quarters.map(([u, v]) => colourAt(data, u, v))),
  };
}

/** That the photo of this face is seen squarely, the right way up and in its own proportions. */
export async function expectFace(area: Locator, face: Face) {
  const { size, colour } = LOOKS[face];
  await expect
    .poll(async () => {
      const { aspect, colours } = await drawn(area);
      return { stretch: aspect / (size[0] / size[1]), colours };
    })
    .toEqual({
      stretch: expect.closeTo(1, 0.6),
      colours: [MARK, colour, colour, colour].map(nearly),
    });
}

export async function expectGrey(area: Locator) {
  await expect
    .poll(async () => (await drawn(area)).colours)
    .toEqual([GREY, GREY, GREY, GREY].map(nearly));
}
