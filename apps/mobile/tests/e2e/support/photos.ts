import type { Corners, Pixels } from '@bookbox/imaging';
import { expect, type Page } from '@playwright/test';
import sharp from 'sharp';
import {
  blank,
  type Colour,
  drawQuad,
  type Paint,
  project,
  wholeOf,
} from '../../../../../packages/imaging/tests/support/scenes';

export type { Colour, Paint };

export function toPng({ data, width, height }: Pixels) {
  return sharp(data, { raw: { width, height, channels: 4 } })
    .png()
    .toBuffer();
}

/** A face of this size in pixels, lying a little askew on a pale table. Without `paint`, no book. */
export function onTable(paint?: Paint, size: [number, number] = [400, 600]) {
  const image = blank(900, 1200);
  drawQuad(image, wholeOf(image), (u, v) => [215 - 20 * v, 205 - 20 * u, 190]);
  const corners: Corners = project(image, [450, 600], size, { roll: 0.08, pitch: 0.15 });
  if (paint) drawQuad(image, corners, paint);
  return toPng(image);
}

/**
 * Gives the page a camera that films whatever is passed to the returned function. Chromium's own
 * fake camera plays one file, which cannot wait for the test to reach the next face.
 */
export async function attachCamera(page: Page) {
  await page.addInitScript(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 900, height: 1200 });
    const drawing = canvas.getContext('2d')!;
    let scene: CanvasImageSource = canvas;
    setInterval(() => drawing.drawImage(scene, 0, 0), 100);
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    Object.assign(window, {
      async film(uri: string) {
        scene = await createImageBitmap(await (await fetch(uri)).blob());
        const video = document.querySelector('video')!;
        for (let frame = 0; frame < 3; frame++) {
          await new Promise((shown) => video.requestVideoFrameCallback(shown));
        }
      },
    });
  });
  return async (png: Buffer) => {
    await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
    const uri = `data:image/png;base64,${png.toString('base64')}`;
    await page.evaluate((scene) => Reflect.get(window, 'film')(scene), uri);
  };
}

export async function savePhoto(page: Page) {
  const save = page.getByRole('button', { name: 'Save photo' });
  await save.click();
  await expect(save).toBeHidden();
}

export async function takeAndSave(page: Page) {
  await page.getByRole('button', { name: 'Take photo' }).click();
  await savePhoto(page);
}

/** The colour at (u, v) of an encoded image. */
export async function colourAt(image: Uint8Array | ArrayBuffer, u: number, v: number) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const at =
    (Math.floor(v * info.height) * info.width + Math.floor(u * info.width)) * info.channels;
  return [...data.subarray(at, at + 3)];
}

export const nearly = (colour: Colour) => colour.map((level) => expect.closeTo(level, -1.7));
