import { createSeededRandom } from '../support/seededRandom';
import { expect, test } from './support/fixtures';
import { readCatalog } from './support/screenTour';

const SEEDS = (process.env.TOUCH_SEEDS ?? '1').split(',').map(Number);
const TOUCH_COUNT = 300;
const SWIPE_STEP_COUNT = 3;
const LONG_PRESS_MS = 450;

// The dev panel's tab lies to the left of this.
const MIN_X = 32;

// Each seed selects one.
const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 }
];

function listControlCenters(page) {
  return page.evaluate(
    (minX) =>
      [...document.querySelectorAll('button, input, textarea, [aria-checked], [role=tab]')].flatMap(
        (control) => {
          const { left, top, width, height } = control.getBoundingClientRect();
          const [x, y] = [left + width / 2, top + height / 2];
          return x >= minX && control.contains(document.elementFromPoint(x, y)) ? { x, y } : [];
        }
      ),
    MIN_X
  );
}

function pickPoint(page, random) {
  const { width, height } = page.viewportSize();
  return { x: random.getInteger(MIN_X, width - 1), y: random.getInteger(0, height - 1) };
}

async function pickTarget(page, random) {
  const centers = random.getChance(0.7) ? await listControlCenters(page) : [];
  return centers.length > 0 ? random.pickValue(centers) : pickPoint(page, random);
}

/** Taps, swipes or drags from `start`. */
async function sendRandomGesture(app, random, start) {
  await app.sendTouch('touchStart', start);
  if (random.getChance(0.15)) {
    if (random.getChance(0.2)) await app.page.waitForTimeout(LONG_PRESS_MS);
    const end = pickPoint(app.page, random);
    for (let step = 1; step <= SWIPE_STEP_COUNT; step++) {
      await app.sendTouch('touchMove', {
        x: start.x + ((end.x - start.x) * step) / SWIPE_STEP_COUNT,
        y: start.y + ((end.y - start.y) * step) / SWIPE_STEP_COUNT
      });
    }
  }
  if (random.getChance(0.2)) await app.page.keyboard.type('a');
  await app.sendTouch('touchEnd');
}

async function closeSheetsByTouch(app, { close, cancel, discard }) {
  await expect(async () => {
    const closeButton = app.page
      .getByRole('dialog')
      .last()
      .getByRole('button', { name: new RegExp(`^(${close}|${cancel}|${discard})$`) })
      .last();
    if (await closeButton.isVisible()) await closeButton.tap({ timeout: 3000 });
    expect(await app.page.locator('[role=dialog]').count()).toBe(0);
  }).toPass({ intervals: [200], timeout: 30_000 });
}

for (const seed of SEEDS) {
  test(`stays usable after ${TOUCH_COUNT} quick random touches, seed ${seed}`, async ({
    app,
    page
  }) => {
    test.slow();
    const random = createSeededRandom(seed);
    await page.setViewportSize(VIEWPORTS[seed % VIEWPORTS.length]);
    await app.openApp('', '2027-01-07T11:18:00Z');

    let point = pickPoint(page, random);
    for (let touchIndex = 0; touchIndex < TOUCH_COUNT; touchIndex++) {
      const isDoubleTap = random.getChance(0.25);
      if (!isDoubleTap) point = await pickTarget(page, random);
      await sendRandomGesture(app, random, point);
      await page.waitForTimeout(random.getInteger(0, 60));
    }

    // The touches can change the language.
    const text = readCatalog(await page.locator('html').getAttribute('lang'));
    await closeSheetsByTouch(app, text.common);
    await app.tapControl(text.home.add);
    await app.fillFields({ [text.item.title]: 'Probe' });
    await app.submitSheet(text.common.save);
    await expect(app.getControl(/^Probe/)).toBeAttached();
    expect(JSON.parse(await app.callStandIn('logger.readLog'))).toEqual([]);
  });
}
