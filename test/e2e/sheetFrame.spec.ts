import { expect, test } from './support/fixtures';

test('scrolls to fields that unfold below the visible area', async ({ app, page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await app.openApp();
  await app.tapControl('Add');
  await app.tapControl('More');
  await expect(app.getControl('Fixed time', 'switch')).toBeInViewport();
});

test('animates no sheet under Reduce Motion', async ({ app, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openApp();
  await app.tapControl('Add');
  await expect(app.getField('Title')).toBeVisible();
  expect(await page.evaluate(() => document.getAnimations().length)).toBe(0);
  await app.submitSheet('Close');
});

test('follows a rotation after a sheet has closed', async ({ app, page }) => {
  await app.openApp();
  await app.tapControl('Settings');
  await app.submitSheet('Close');
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(page.getByRole('main')).toHaveCSS('height', '390px');
});
