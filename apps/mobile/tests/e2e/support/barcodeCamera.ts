import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { catalogEditions } from '../../../../server/src/db/schema/isbn';
import type { TestServer } from '../../../../server/tests/support';
import { photographBarcode } from '../../../../../packages/imaging/tests/support/barcodeFrames';
import { test } from '.';

const [WIDTH, HEIGHT] = [800, 600];
const FRAMES_PER_SECOND = 6;
const FRAMES_PER_CODE = 12;

/** Each code for two seconds, a little tilted and out of focus. Chromium loops the film. */
function film(codes: string[]): Buffer {
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F${FRAMES_PER_SECOND}:1 Ip A1:1 C420jpeg\n`;
  const noColour = Buffer.alloc((WIDTH * HEIGHT) / 2, 128);
  const frames = codes.flatMap((code, seed) => {
    const scene = { width: WIDTH, height: HEIGHT, angle: -0.08, defocus: 1, noise: 3, seed };
    const frame = Buffer.concat([
      Buffer.from('FRAME\n'),
      photographBarcode(code, scene).data,
      noColour,
    ]);
    return Array<Buffer>(FRAMES_PER_CODE).fill(frame);
  });
  return Buffer.concat([Buffer.from(header), ...frames]);
}

/** The usual `test`, in a Chromium whose fake camera shows these barcodes in turn. */
export function testWithCamera(codes: string[]) {
  return test.extend({
    launchOptions: [
      async ({ launchOptions }, use) => {
        const folder = mkdtempSync(join(tmpdir(), 'bookbox-camera-'));
        const file = join(folder, 'barcodes.y4m');
        writeFileSync(file, film(codes));
        const args = [
          '--use-fake-device-for-media-stream',
          '--use-fake-ui-for-media-stream',
          `--use-file-for-fake-video-capture=${file}`,
        ];
        await use({ ...launchOptions, args });
        rmSync(folder, { recursive: true });
      },
      { scope: 'worker' },
    ],
  });
}

export function listInCatalog(server: TestServer, isbn: string, title: string, author: string) {
  const row = { isbn: Number(isbn), title, author, edition: '' };
  server.services.db.insert(catalogEditions).values(row).run();
}
