import { FACES } from '@bookbox/schemas';
import { expect, test } from '../support';
import { drawn, expectFace, LOOKS, paintOf, stage } from '../support/book3d';
import { book } from '../support/books';
import { attachCamera, nearly, onTable, takeAndSave } from '../support/photos';

test('9. With all seven faces captured, the 3D viewer rotates and shows the fore-edge', async ({
  page,
  seed,
}) => {
  test.slow();
  await seed(book('copy', { title: 'The Salt Crown' }));
  const film = await attachCamera(page);
  await page.goto('/app/copies/copy');
  await expect(page.getByRole('button', { name: 'Photograph this copy' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'View in 3D' })).toBeHidden();

  await page.getByRole('button', { name: 'Photograph this copy' }).click();
  for (const [at, face] of FACES.entries()) {
    await expect(page.getByText(`Face ${at + 1} of 7`)).toBeVisible();
    await film(await onTable(paintOf(face), LOOKS[face].size));
    await takeAndSave(page);
  }
  await page.getByRole('button', { name: 'View in 3D' }).click();
  await expect
    .poll(async () => (await drawn(stage(page))).colours[2])
    .toEqual(nearly(LOOKS.bare_front.colour));

  await page.getByRole('radio', { name: 'Front' }).click();
  await expectFace(stage(page), 'bare_front');

  // A quarter turn to the left.
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(147, 400, { steps: 51 });
  await page.mouse.up();
  await expect(page.getByRole('radio', { name: 'Fore-edge' })).toBeChecked();
  await expectFace(stage(page), 'fore_edge');
});
