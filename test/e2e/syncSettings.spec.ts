import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openApp());

// Gives the pretend cloud the account controls that Drive has.
function addAccountControls() {
  const { syncStore } = globalThis.standIns;
  const { status } = syncStore;
  let accountName = 'first@example.com';
  Object.assign(syncStore, {
    status: async () => (accountName ? status() : { state: 'needsConsent' }),
    getAccountName: () => accountName,
    requestConsent: async () => void (accountName = 'second@example.com'),
    withdrawConsent: async () => void (accountName = null)
  });
}

test('turns sync off and then on with another account', async ({ app }) => {
  await app.page.evaluate(addAccountControls);
  await app.tapControl('Settings');
  await app.tapControl('Sync now');
  await expect(app.getText('first@example.com')).toBeVisible();

  await app.tapControl('Turn off sync');
  await app.page
    .getByRole('dialog', { name: 'Turn off sync on this device?' })
    .getByRole('button', { name: 'Turn off sync' })
    .tap();
  await expect(app.getText('Sync is off')).toBeVisible();

  await app.tapControl('Turn on sync');
  await expect(app.getText('second@example.com')).toBeVisible();
});

test('says in Settings that an update is needed once a newer record arrives', async ({ app }) => {
  await app.page.evaluate(() =>
    globalThis.standIns.syncStore.cloud.appendRecords([{ version: 3, type: 'item', id: 'newer' }])
  );
  await app.tapControl('Settings');
  await app.tapControl('Sync now');
  await expect(app.getText('Sync is on').locator('..')).toContainText('Update Halora');
});
