import { expect, test } from './support/fixtures';

const RETRY = "Couldn't save – tap to retry";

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
  await app.expectItems(['Run, 07:00–07:45, upcoming']);
});

test('keeps one toast after a second failure, a failed retry and a long wait', async ({
  app,
  page
}) => {
  await app.addItems('Read 21:00');
  await app.tapControl(RETRY);
  await page.clock.fastForward('05:00');
  await expect(page.getByRole('button', { name: RETRY })).toHaveCount(1);
});

test('removes the edit when it is discarded', async ({ app }) => {
  await app.tapControl('Discard');
  await app.expectItems([]);
});
