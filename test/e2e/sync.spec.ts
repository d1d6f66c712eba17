import { readFileSync } from 'node:fs';

import { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openApp());

async function chooseBackup(app, buffer) {
  const chooserEvent = app.page.waitForEvent('filechooser');
  await app.tapControl('Restore from a backup');
  await (
    await chooserEvent
  ).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

test('acceptance check 9: offline edits', async ({ app, context }) => {
  const tablet = new AppPage(await context.newPage());
  await tablet.openApp('?device=b', null);
  await app.page.bringToFront();

  await context.setOffline(true);
  await app.addItems('Run 7:00-7:45');
  await app.expectItems(['Run, 07:00–07:45, upcoming']);
  await app.tapControl('Settings');
  await expect(app.getText('1 pending change')).toBeVisible();
  await tablet.expectItems([]);

  await context.setOffline(false);
  await expect(app.getText('0 pending changes')).toBeVisible();
  await tablet.expectItems(['Run, 07:00–07:45, upcoming']);
});

test('retries a refused push from the toast', async ({ app }) => {
  await app.callStandIn('syncStore.setMode', 'refusing');
  await app.addItems('Run 7:00');
  await expect(app.getControl("Couldn't save – tap to retry")).toBeVisible();
  await app.callStandIn('syncStore.setMode', 'normal');
  await app.tapControl("Couldn't save – tap to retry");
  await app.tapControl('Settings');
  await expect(app.getText('0 pending changes')).toBeVisible();
});

test('says that sync is off when the dev panel signs out', async ({ app }) => {
  await app.tapControl('Dev panel');
  await app.tapControl('signedOut');
  await app.submitSheet('Hide panel');
  await app.tapControl('Settings');
  await expect(app.getText('Sync off – sign in to your device account')).toBeVisible();
});

test('restores an exported backup after a preview', async ({ app, page }) => {
  await app.addItems('Run 7:00-7:45');
  await app.tapControl('Settings');
  const backup = readFileSync(await app.downloadFile('Export a backup'));
  await expect(app.getText('0 pending changes')).toBeVisible();
  await page.evaluate(() => localStorage.clear());
  await app.reloadApp();

  await app.tapControl('Settings');
  await chooseBackup(app, backup);
  await expect(app.getControl('Add this to your plans?', 'dialog')).toContainText(
    'Tasks and reminders1'
  );
  await app.tapControl('Restore');
  await app.expectItems(['Run, 07:00–07:45, upcoming']);
});

test('refuses a cut-off backup by its cause', async ({ app }) => {
  await app.tapControl('Settings');
  await chooseBackup(app, readFileSync('test/fixtures/backupVersion1.json').subarray(0, 300));
  await expect(app.getText('This backup is cut off or damaged.')).toBeVisible();
});

test('keeps the edits of two devices that reconnect together', async ({ app, context }) => {
  await app.addItems('Run 7:00-7:45');
  const tablet = new AppPage(await context.newPage());
  await tablet.openApp('?device=b', null);
  await tablet.expectItems(['Run, 07:00–07:45, upcoming']);
  await context.setOffline(true);

  await tablet.tapControl('Done: Run', 'checkbox');
  await tablet.addItems('Tea 16:00-16:15');
  await app.page.bringToFront();
  await app.tapDial('07:20');
  await app.fillFields({ Title: 'Swim', End: '08:00' });
  await app.submitSheet();
  await context.setOffline(false);

  for (const device of [app, tablet])
    await device.expectItems(['Swim, 07:00–08:00, done', 'Tea, 16:00–16:15, upcoming']);
});
