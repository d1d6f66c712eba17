import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openApp());

for (const [line, expected] of [
  ['Run 7-7:45am', 'Run, 07:00–07:45, upcoming'],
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

test('saves pasted lines with Enter, under one Undo', async ({ app, page }) => {
  await app.tapControl('Add');
  await expect(app.getField('Title')).toBeFocused();
  await page.keyboard.insertText('Run 7-7:45am\nShower 15 min');
  await expect(app.getControl('2 items', 'list')).toContainText('Shower07:45–08:00');
  await page.keyboard.press('Enter');
  await app.expectItems(['Run, 07:00–07:45, upcoming', 'Shower, 07:45–08:00, upcoming']);
  await app.waitForSheetsToClose();
  await app.tapControl('Undo');
  await app.expectItems([]);
});

test('offers tomorrow for a time that has passed', async ({ app }) => {
  await app.tapControl('Add');
  await app.fillFields({ Title: 'Swim 5am' });
  await expect(app.getControl(/already passed/)).toBeVisible();
  await app.tapControl('Tomorrow');
  await app.submitSheet();
  await app.selectWeekday('Friday');
  await app.expectItems(['Swim, 05:00–05:30, upcoming']);
});

test('reads a line in the routine editor', async ({ app, page }) => {
  await app.tapControl('Routines');
  await app.tapControl('Create');
  await app.fillFields({ Title: 'Gym mon wed fri 6pm' });
  await expect(app.getField('Start')).toHaveValue('18:00');
  await expect(page.getByRole('checkbox', { checked: true })).toHaveText(['M', 'W', 'F']);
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
  await expect(page.getByTestId('ghost-arc')).toBeInViewport();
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
