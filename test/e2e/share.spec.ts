import { readFileSync } from 'node:fs';

import { PNG } from 'pngjs';

import { ITEM_COLORS, PALETTES } from '@/lib/constants/palettes';
import { sumNumbers } from '@/utils/numbers';

import { expect, test } from './support/fixtures';

// A two-hour arc covers about 8,000 pixels. A row's dot and time cover fewer than 3,000.
const MIN_ARC_PIXEL_COUNT = 7000;

const sharePicture = async (app) => PNG.sync.read(readFileSync(await app.downloadFile('Share')));

function countPixels({ data }, hexColor) {
  const rgb = parseInt(hexColor.slice(1), 16);
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4)
    if (data.readUIntBE(offset, 3) === rgb) pixelCount += 1;
  return pixelCount;
}

for (const [colorScheme, deviceScaleFactor] of [
  ['dark', 1],
  ['light', 2.625]
]) {
  test.describe(`in the ${colorScheme} theme at ${deviceScaleFactor}x`, () => {
    test.use({ colorScheme, deviceScaleFactor });

    test('acceptance check 11: share a day', async ({ app }) => {
      await app.openApp();
      await app.addItems('Run 7:00 2h', 'Write 11:00 2h', 'Read 20:00 2h');
      const picture = await sharePicture(app);
      const palette = PALETTES[colorScheme];

      expect([picture.width, picture.height]).toEqual([1080, 1350]);
      expect(countPixels(picture, palette.page)).toBeGreaterThan((1080 * 1350) / 2);
      const colorCounts = ITEM_COLORS.map((color) => countPixels(picture, palette[color]));
      expect(sumNumbers(colorCounts)).toBeGreaterThan(3 * MIN_ARC_PIXEL_COUNT);
    });
  });
}

test('leaves the day note out of the picture', async ({ app }) => {
  await app.openApp();
  const pictureWithoutNote = await sharePicture(app);
  await app.tapControl('Add a note');
  await app.fillFields({ 'Day note': 'Private' });
  await app.submitSheet();
  expect((await sharePicture(app)).data.equals(pictureWithoutNote.data)).toBe(true);
});

test('reports a failure to share', async ({ app, page }) => {
  await app.openApp();
  await page.evaluate(
    () =>
      void (globalThis.standIns.files.sharePng = () =>
        Promise.reject(new Error('Simulated failure')))
  );
  await app.tapControl('Share');
  await expect(app.getText("Couldn't share the picture. Try again.")).toBeVisible();
});

test('shares again after a share call that never returns', async ({ app, page }) => {
  await app.openApp();
  await page.evaluate(() => {
    globalThis.shareCount = 0;
    globalThis.standIns.files.sharePng = () => new Promise(() => (globalThis.shareCount += 1));
  });
  for (const expectedCount of [1, 2]) {
    await app.tapControl('Share');
    await expect.poll(() => page.evaluate(() => globalThis.shareCount)).toBe(expectedCount);
  }
});
