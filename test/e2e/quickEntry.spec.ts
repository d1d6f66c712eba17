import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openApp());

for (const [line, expected] of [
  ['Run 7-7:45am', 'Run, 07:00–07:45, upcoming'],
  ['Read 9pm for 45 min', 'Read, 21:00–21:45, upcoming'],
  ['Bed 11:45PM', 'Bed, 23:45–24:00, upcoming'],
  ['Read pages 10-12', 'Read pages 10-12, 06:00–06:30, current']
]) {
  test(`plans "${line}" with a swipe, a line and Enter`, async ({ app, page }) => {
    await app.swipeOver(app.dial, 0, -160);
    await expect(app.getField('Title')).toBeFocused();
    await page.keyboard.type(`${line}\n`);
    await app.expectItems([expected]);
  });
}

test('turns what was read back into text', async ({ app }) => {
  await app.tapControl('Add');
  await app.fillFields({ Title: 'Watch 3:10 to Yuma' });
  await app.tapControl(/Keep as plain text$/);
  await app.submitSheet();
  await app.expectItems(['Watch 3:10 to Yuma, 06:00–06:30, current']);
});

test('lets a time set by hand win', async ({ app }) => {
  await app.tapControl('Add');
  await app.fillFields({ Start: '20:00', Title: 'Read 9pm 45m' });
  await app.submitSheet();
  await app.expectItems(['Read, 20:00–20:45, upcoming']);
});

test("never rereads an existing item's title", async ({ app }) => {
  await app.addItems('Call 9:00');
  await app.tapDial('09:15');
  await app.fillFields({ Title: 'Call about 3pm' });
  await app.submitSheet();
  await app.expectItems(['Call about 3pm, 09:00–09:30, upcoming']);
});

test('shows the draft as a ghost arc above the sheet', async ({ app, page }) => {
  await app.tapControl('Add');
  await app.fillFields({ Title: 'Read 21:00 45m' });
  await expect(page.getByRole('dialog').getByTestId('ghost-arc')).toBeInViewport();
});

test('offers a recent title with its usual length', async ({ app }) => {
  await app.addItems('Piano 18:00 50m');
  await app.tapControl('Add');
  await app.fillFields({ Title: 'pi' });
  await app.tapControl('Piano · 50 min');
  await app.submitSheet();
  await app.expectItems(['Piano, 06:00–06:50, current', 'Piano, 18:00–18:50, upcoming']);
});

test('fits a new task to the gap that is tapped', async ({ app }) => {
  await app.addItems('Write 9:00-12:00', 'Class 13:50-16:00');
  await app.tapDial('12:55');
  await expect(app.getField('Start')).toHaveValue('12:00');
  await expect(app.getField('End')).toHaveValue('13:50');
});

test("shows the day's remaining free time", async ({ app }) => {
  await app.addItems('Write 9:00-12:15');
  await expect(app.getText('14 h 45 min free')).toBeVisible();
});
