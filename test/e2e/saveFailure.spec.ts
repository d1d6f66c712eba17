import { expect, test } from './support/fixtures';

const RETRY = "Couldn't save – tap to retry";
const RUN = 'Run, 07:00–07:45, upcoming';

test.describe('when a write fails', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp();
    await app.setWritesFailing(true);
    await app.addItems('Run 7:00-7:45');
  });

  test('acceptance check 12: save failure', async ({ app }) => {
    await expect(app.getControl(RETRY)).toBeVisible();
    await app.setWritesFailing(false);
    await app.tapControl(RETRY);
    await expect(app.getControl(RETRY)).toBeHidden();
    await app.reloadApp();
    await app.expectItems([RUN]);
  });

  test('keeps one toast, which says that a retry failed too', async ({ app, page }) => {
    await app.addItems('Read 21:00');
    await app.tapControl(RETRY);
    await page.clock.fastForward('05:00');
    await expect(page.getByRole('alert')).toContainText('Still not saved');
  });

  test('offers no Undo after a double tap on retry', async ({ app, page }) => {
    await app.setWritesFailing(false);
    await app.doubleTap(app.getControl(RETRY));
    await expect(page.getByRole('status')).toHaveText('Saved');
    await app.expectItems([RUN]);
  });

  test('removes the edit only after Discard is confirmed', async ({ app }) => {
    await app.tapControl('Discard');
    await app.tapControl('Cancel');
    await app.expectItems([RUN]);
    await app.tapControl('Discard');
    await app.submitSheet('Discard');
    await app.expectItems([]);
  });
});

test('gives the cause of a refused upload, with no "Saved" beside it', async ({ app, page }) => {
  await app.openApp();
  await app.callStandIn('syncStore.setMode', 'refusing');
  await app.addItems('Run 7:00-7:45');
  await expect(page.getByRole('alert')).toContainText(
    'Your cloud account refused the upload. Your edit is safe on this device.'
  );
  expect(await page.getByRole('status').count()).toBe(0);
  await app.tapControl(RETRY);
  await expect(page.getByRole('alert')).toContainText('Still not synced.');
});
