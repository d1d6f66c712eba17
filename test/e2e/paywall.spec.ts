import { expect, test } from './support/fixtures';

const PURCHASE_BUTTON = /^(Start 7 free days|Subscribe for|Buy for)/;

const getPaywall = (app) => app.getControl('Keep planning your days', 'dialog');

test('keeps a draft that is open when the trial ends, through the purchase', async ({
  app,
  page
}) => {
  await app.openApp();
  await app.tapControl('Add');
  await app.fillFields({ Title: 'Run' });
  await page.clock.fastForward(3 * 86_400_000 + 60_000);
  await app.tapControl('Save');
  await app.tapControl(PURCHASE_BUTTON);
  await app.submitSheet();
  await app.expectItems(['Run, 06:05–06:35, upcoming']);
});

test.describe('four days after the first launch', () => {
  const LUNCH = 'Lunch, 12:30–13:00, upcoming';

  test.beforeEach(async ({ app, page }) => {
    await app.openApp('');
    await page.clock.setSystemTime(new Date('2027-01-11T06:00:00Z'));
    await app.reloadApp();
  });

  test('acceptance check 10: trial end', async ({ app }) => {
    await expect(getPaywall(app)).toBeVisible();
    await app.submitSheet('Close');
    await expect(app.getControl(LUNCH)).toBeVisible();

    await app.dragDial('12:45', 60);
    await expect(getPaywall(app)).toBeVisible();
    await app.submitSheet('Close');
    await expect(app.getControl(LUNCH)).toBeVisible();
  });

  test('closes to a read-only view of the item that was asked for', async ({ app }) => {
    await app.submitSheet('Close');
    await app.tapControl(LUNCH);
    await getPaywall(app).getByRole('button', { name: 'Close' }).tap();
    await expect(app.getField('Title')).toHaveValue('Lunch');
    await expect(app.getField('Title')).not.toBeEditable();
  });

  test('covers a screen only on its first visit in a launch', async ({ app }) => {
    await app.submitSheet('Close');
    await app.tapControl('Calendar');
    await getPaywall(app).getByRole('button', { name: 'Close' }).tap();
    await expect(getPaywall(app)).toBeHidden();
    await app.getControl('Calendar', 'dialog').getByRole('button', { name: 'Close' }).tap();
    await app.waitForSheetsToClose();
    await app.tapControl('Calendar');
    await expect(app.getControl('Calendar', 'dialog')).toBeVisible();
    await expect(getPaywall(app)).toBeHidden();
  });

  for (const product of ['Monthly', 'Yearly', 'Lifetime']) {
    test(`unlocks editing with ${product}`, async ({ app }) => {
      await app.tapControl(new RegExp(`^${product}`), 'radio');
      await app.submitSheet(PURCHASE_BUTTON);
      await app.addItems('Run 7:00');
      await app.tapControl('Settings');
      await expect(app.getControl(`Your access ${product}`)).toBeVisible();
    });
  }

  test('restores a purchase made on another device', async ({ app }) => {
    await app.callStandIn('billing.purchase', 'lifetime');
    await app.submitSheet('Restore purchases');
    await app.addItems('Run 7:00');
    await expect(app.getControl('Run, 07:00–07:30, upcoming')).toBeVisible();
  });

  for (const [mode, buttonName, message] of [
    ['cancelled', PURCHASE_BUTTON, /^Purchase cancelled/],
    ['unreachable', PURCHASE_BUTTON, /^The store couldn't complete/],
    ['success', 'Restore purchases', /^There is nothing to restore/]
  ]) {
    test(`explains the outcome when the store's mode is ${mode}`, async ({ app }) => {
      await expect(app.getControl(PURCHASE_BUTTON)).toBeVisible();
      await app.callStandIn('billing.setMode', mode);
      await app.tapControl(buttonName);
      await expect(app.getText(message)).toBeVisible();
    });
  }

  test('unlocks when a pending purchase is approved', async ({ app }) => {
    await app.callStandIn('billing.setMode', 'pending');
    await app.tapControl(PURCHASE_BUTTON);
    await expect(app.getText(/waiting for approval/)).toBeVisible();
    await app.callStandIn('billing.approvePendingPurchase');
    await app.waitForSheetsToClose();
  });

  test('offers nothing when it is reopened during a pending purchase', async ({ app }) => {
    await app.callStandIn('billing.setMode', 'pending');
    await app.tapControl(PURCHASE_BUTTON);
    await expect(app.getText(/waiting for approval/)).toBeVisible();
    await app.reloadApp();
    await expect(app.getText(/waiting for approval/)).toBeVisible();
    await expect(app.getControl(PURCHASE_BUTTON)).toBeHidden();
  });

  test('only checks the subscription of someone who was unreachable for eight days', async ({
    app,
    page
  }) => {
    await app.submitSheet(PURCHASE_BUTTON);
    await app.callStandIn('billing.setMode', 'unreachable');
    await page.clock.fastForward(8 * 86_400_000);
    await app.tapControl('Add');
    await expect(app.getText(/^Your subscription only needs checking/)).toBeVisible();
    await expect(app.getControl('Try again')).toBeVisible();
    await app.callStandIn('billing.setMode', 'success');
    await app.submitSheet('Try again');
    expect(await page.evaluate(() => globalThis.standIns.billing.purchaseCount)).toBe(1);
  });

  test('drops "restored" after a refund', async ({ app }) => {
    await app.submitSheet(PURCHASE_BUTTON);
    await app.tapControl('Settings');
    await app.tapControl('Restore purchases');
    await expect(app.getText('Your purchase is restored.')).toBeVisible();
    await app.callStandIn('billing.refundPurchase');
    await expect(app.getText('Your purchase is restored.')).toBeHidden();
  });

  test('loads prices on retry after the store was unreachable', async ({ app }) => {
    await app.submitSheet('Close');
    await app.callStandIn('billing.setMode', 'unreachable');
    await app.tapControl('Read-only');
    await app.tapControl('Restore purchases');
    await app.callStandIn('billing.setMode', 'success');
    await app.tapControl('Try again');
    await expect(app.getText('7 days free · $1.67 a month · saves 44%')).toBeVisible();
    await expect(app.getText(/^Couldn't reach the store/)).toBeHidden();
  });

  test('buys once on a double tap', async ({ app, page }) => {
    await expect(app.getControl(PURCHASE_BUTTON)).toBeVisible();
    await app.callStandIn('billing.setMode', 'slow');
    await app.getControl(PURCHASE_BUTTON).dblclick();
    await app.waitForSheetsToClose();
    expect(await page.evaluate(() => globalThis.standIns.billing.purchaseCount)).toBe(1);
  });
});
