import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.openApp('');
  await app.tapControl('Settings');
});

test('switches the language at once', async ({ app }) => {
  await app.tapControl('Language System');
  await app.tapControl('Deutsch', 'radio');
  await expect(app.getControl('Einstellungen', 'heading')).toBeVisible();
});

test('keeps the theme after a reload', async ({ app, page }) => {
  await app.tapControl('Light', 'radio');
  await app.reloadApp();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(242, 242, 247)');
});

test('starts the week on the chosen day', async ({ app, page }) => {
  await app.tapControl('First day of the week System');
  await app.tapControl('Saturday', 'radio');
  await app.submitSheet('Close');
  await expect(page.getByRole('tab').first()).toHaveAccessibleName('Saturday 2 January');
});

test('scrolls by touch', async ({ app }) => {
  await app.swipeOver(app.getControl('Live activity', 'switch'), 0, -450);
  await expect(app.getControl('Export a backup')).toBeInViewport();
});

test('links to the system settings when alerts are denied', async ({ app, page }) => {
  await app.submitSheet('Close');
  await page.evaluate(
    () =>
      void Object.assign(globalThis.standIns.notifier, {
        currentPermission: 'undetermined',
        promptAnswer: 'denied'
      })
  );
  await app.addItems('Nap 14:00');
  await app.tapControl('Settings');
  await app.tapControl('Open system settings');
  expect(await page.evaluate(() => globalThis.standIns.notifier.calls)).toContain(
    'openSystemSettings'
  );
});
