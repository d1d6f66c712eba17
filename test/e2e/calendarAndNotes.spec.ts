import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openApp());

async function typeNote(app, text) {
  await app.tapControl('Add a note');
  await app.fillFields({ 'Day note': text });
}

test('returns to the current day with Today', async ({ app, page }) => {
  await app.selectWeekday('Monday');
  await app.tapControl('Calendar');
  await app.submitSheet('Today');
  await expect(page.getByRole('heading')).toHaveText('Thursday');
});

test('copies a day to picked days, and adds nothing the second time', async ({ app }) => {
  await app.addItems('Shift 6:00-14:00');
  for (const expectedNotice of [
    'Day copied: 2 added',
    'Nothing added, 2 skipped: they are already there'
  ]) {
    await app.tapControl('Calendar');
    await app.tapControl('Copy 7 January to other days');
    await app.tapControl(/ 9 January/, 'checkbox');
    await app.tapControl(/ 20 January/, 'checkbox');
    await app.submitSheet('Copy to 2 days');
    await expect(app.getText(expectedNotice)).toBeVisible();
  }
  await app.selectWeekday('Saturday');
  await app.expectItems(['Shift, 06:00–14:00, upcoming']);
});

test('copies the day that it named when it is left open over midnight', async ({ app, page }) => {
  await app.addItems('Shift 6:00-14:00');
  await app.tapControl('Calendar');
  await app.tapControl('Copy 7 January to other days');
  await app.tapControl(/ 9 January/, 'checkbox');
  await page.clock.fastForward('19:00:00');
  await app.submitSheet('Copy to 1 day');
  await expect(app.getControl('Friday', 'heading')).toBeVisible();
  await app.selectWeekday('Saturday');
  await app.expectItems(['Shift, 06:00–14:00, upcoming']);
});

test('saves a note on blur and marks its day in the calendar', async ({ app }) => {
  await typeNote(app, 'Bring the folder');
  await app.submitSheet('Close');
  await app.swipeOver(app.dial, -160, 0);
  await expect(app.getControl('Add a note')).toBeVisible();
  await app.tapControl('Calendar');
  await expect(app.getControl(/has a note$/)).toHaveText('7');
});

test('keeps a note on its day when the app is killed before blur', async ({ app }) => {
  await app.selectWeekday('Saturday');
  await typeNote(app, 'Bring the folder');
  await app.reloadApp();
  await app.selectWeekday('Saturday');
  await expect(app.getControl('Bring the folder')).toBeVisible();
});

test('refuses a note past 280 characters without cutting it', async ({ app }) => {
  await typeNote(app, '🙂'.repeat(281));
  await expect(app.getText('281/280')).toBeVisible();
  await expect(app.getControl('Save')).toBeDisabled();
});

test('closes the note on a tablet with the first tap on Save', async ({ app, page }) => {
  await page.setViewportSize({ width: 1180, height: 820 });
  await typeNote(app, 'Bring the folder');
  await app.submitSheet();
  await expect(app.getControl('Bring the folder')).toBeVisible();
});
