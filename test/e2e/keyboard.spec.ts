import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openApp());

test('changes day with the arrow keys', async ({ app, page }) => {
  await page.keyboard.press('ArrowRight');
  await expect(app.getText('Tomorrow')).toBeVisible();
});

test('moves an item without a gesture', async ({ app }) => {
  await app.addItems('Run 7:00-7:45');
  await app.getControl('Run, 07:00–07:45, upcoming').press('Enter');
  await app.fillFields({ Start: '21:00' });
  await app.getField('Start').press('Enter');
  await expect(app.getControl('Run, 21:00–21:45, upcoming')).toBeVisible();
});

test('returns focus to the opener after Escape', async ({ app, page }) => {
  await app.getControl('Add').press('Enter');
  await expect(app.getField('Title')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.getControl('Add')).toBeFocused();
});

test('keeps Tab inside a sheet', async ({ app, page }) => {
  await app.getControl('Routines').press('Enter');
  await expect(app.getControl('Routines', 'dialog')).toBeFocused();
  await page.keyboard.press('Shift+Tab');
  await page.keyboard.press('Tab');
  await expect(app.getControl('Close')).toBeFocused();
});

test('closes only the top dialog on Escape', async ({ app, page }) => {
  await app.addItems('Run 7:00-7:45');
  await app.tapControl('Run, 07:00–07:45, upcoming');
  await app.tapControl('Delete');
  await expect(app.getControl('Delete “Run”?', 'dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveAccessibleName('Edit item');
});

test('saves on Enter in a time field, and opens no second sheet', async ({ app }) => {
  await app.tapControl('Add');
  await app.fillFields({ Title: 'Run', End: '07:00' });
  await app.getField('End').press('Enter');
  await app.expectItems(['Run, 06:00–07:00, current']);
  await app.waitForSheetsToClose();
});
