import { expect, test } from './support/fixtures';

const RUN = 'Run, 07:00–07:45, upcoming';

const readSheet = (page) => page.getByRole('dialog').ariaSnapshot();

// The sample week's list puts a row under the button that is tapped twice.
test.describe('over a full list', () => {
  test.beforeEach(({ app }) => app.openApp('', '2027-01-07T11:18:00Z'));

  test('saves once and opens nothing for a double tap on Save', async ({ app }) => {
    await app.tapControl('Show list');
    await app.tapControl('Add');
    await app.fillFields({ Title: 'Swim 16:00-16:30' });
    await app.doubleTap(app.getControl('Save'), 300);
    await app.waitForSheetsToClose();
    await expect(app.dial.getByRole('button', { name: /^Swim, / })).toHaveCount(1);
  });

  test('keeps Undo after a double tap on a confirmation', async ({ app, page }) => {
    await page.setViewportSize({ width: 568, height: 320 });
    await app.tapControl(/^Lunch/);
    await app.tapControl('Delete');
    await app.doubleTap(app.getControl('Delete'), 300);
    await app.tapControl('Undo');
    await expect(app.getControl('Lunch, 12:30–13:00, upcoming')).toBeAttached();
  });
});

test.describe('on an empty day', () => {
  test.beforeEach(({ app }) => app.openApp());

  for (const [openerName, getOpener] of Object.entries({
    Add: (app) => app.getControl('Add'),
    'a list row': (app) => app.getControl(/^Run/)
  })) {
    test(`opens the same sheet for a double tap on ${openerName} as for a tap`, async ({
      app,
      page
    }) => {
      await app.addItems('Run 7:00-7:45');
      await app.tapControl('Show list');
      await getOpener(app).tap();
      const expectedSheet = await readSheet(page);
      await app.submitSheet('Close');

      for (const intervalMs of [60, 300]) {
        await app.doubleTap(getOpener(app), intervalMs);
        expect(await readSheet(page)).toBe(expectedSheet);
        await app.submitSheet('Close');
      }
    });
  }

  test('takes a tap on Create while the routine editor is still closing', async ({ app, page }) => {
    await app.tapControl('Routines');
    const createPoint = await app.getTapPoint(app.getControl('Create'));
    await app.tapControl('Create');
    const closePoint = await app.getTapPoint(app.getControl('Close'));

    await app.runWithPausedClock(async () => {
      await page.touchscreen.tap(closePoint.x, closePoint.y);
      await page.clock.runFor(50);
      await expect(app.getControl('Routines', 'dialog')).toBeVisible();
      await page.touchscreen.tap(createPoint.x, createPoint.y);
    });
    await expect(app.getControl('Title', 'textbox')).toBeVisible();
  });

  test('keeps the sheet open after a double tap that makes it shorter', async ({ app }) => {
    await app.tapControl('Add');
    await app.fillFields({ Title: 'Buy stamps' });
    await app.doubleTap(app.getControl('Anytime', 'radio'), 300);
    await app.submitSheet();
    await expect(app.getControl('Buy stamps, anytime')).toBeVisible();
  });

  test('ticks down the list in landscape without meeting Undo', async ({ app, page }) => {
    const titles = ['Run', 'Read', 'Cook', 'Walk'];
    await page.setViewportSize({ width: 844, height: 390 });
    await app.addItems(titles.map((title, index) => `${title} ${13 + index}:00`).join('\n'));
    await page.clock.fastForward('00:10');

    const points = [];
    for (const title of titles)
      points.push(await app.getTapPoint(app.getControl(`Done: ${title}`, 'checkbox')));
    for (const { x, y } of points) await page.touchscreen.tap(x, y);
    await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(titles.length);
  });

  test('closes an unchanged sheet when its header is swiped down', async ({ app, page }) => {
    await app.tapControl('Add');
    await app.swipeOver(page.getByTestId('sheet-header'), 0, 200);
    await app.waitForSheetsToClose();
  });

  test('stays usable when a letter is typed during a swipe down', async ({ app, page }) => {
    await app.tapControl('Add');
    const header = page.getByTestId('sheet-header');
    const { x, y } = await app.getTapPoint(header);
    await app.sendTouch('touchStart', { x, y });
    for (const offset of [20, 40, 60, 160, 260])
      await app.sendTouch('touchMove', { x, y: y + offset });
    await expect.poll(async () => (await header.boundingBox()).y).toBeGreaterThan(y);
    await page.keyboard.type('R');
    await app.releaseTouch();

    await app.submitSheet();
    await app.expectItems([expect.stringMatching(/^R, /)]);
  });

  test('asks before any way of closing drops a changed time', async ({ app, page }) => {
    await app.addItems('Run 7:00-7:45');
    await app.tapControl(RUN);
    await app.fillFields({ End: '08:00' });

    for (const closeSheet of [
      () => page.touchscreen.tap(20, 20),
      () => app.swipeOver(page.getByTestId('sheet-header'), 0, 200),
      () => page.keyboard.press('Escape'),
      () => app.tapControl('Close')
    ]) {
      await closeSheet();
      await app.tapControl('Keep editing');
    }
    await app.submitSheet();
    await app.expectItems(['Run, 07:00–08:00, upcoming']);
  });
});
