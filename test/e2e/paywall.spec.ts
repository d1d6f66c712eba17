import { expect, test } from './support/fixtures';

const getPaywall = (app) => app.getControl('Keep your day in view', 'dialog');

test('keeps a draft that is open when the trial ends, through the purchase', async ({
  app,
  page
}) => {
  await app.openApp();
  await app.tapControl('Add');
  await app.fillFields({ Title: 'Run' });
  await page.clock.fastForward(3 * 86_400_000 + 60_000);
  await app.tapControl('Save');
  await app.tapControl('Continue');
  await app.submitSheet();
  await app.selectWeekday('Thursday');
  await app.expectItems(['Run, 06:00–06:30, past']);
});

test.describe('four days after the first launch', () => {
  const LUNCH = 'Lunch, 12:30–14:00, upcoming';

  test.beforeEach(async ({ app, page }) => {
    await app.openApp('');
    await page.clock.setSystemTime(new Date('2027-01-11T06:00:00Z'));
    await app.reloadApp();
  });

  test('acceptance check 10: trial end', async ({ app }) => {
    await expect(getPaywall(app)).toBeVisible();
    await app.submitSheet('Close');
    await expect(app.getControl(LUNCH)).toBeVisible();

    await app.dragDial('13:15', 60);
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

  for (const plan of ['Monthly', 'Yearly', 'Lifetime']) {
    test(`unlocks editing with the ${plan} plan`, async ({ app }) => {
      await app.tapControl(new RegExp(`^${plan}`), 'radio');
      await app.submitSheet('Continue');
      await app.addItems('Run 7:00');
      await app.tapControl('Settings');
      await expect(app.getControl(`Current plan ${plan}`)).toBeVisible();
    });
  }

  test('restores a purchase made on another device', async ({ app }) => {
    await app.callStandIn('billing.purchase', 'lifetime');
    await app.submitSheet('Restore purchases');
    await app.addItems('Run 7:00');
    await expect(app.getControl('Run, 07:00–07:30, upcoming')).toBeVisible();
  });

  for (const [mode, buttonName, message] of [
    ['cancelled', 'Continue', /^Purchase cancelled/],
    ['unreachable', 'Continue', /^The store couldn't complete/],
    ['success', 'Restore purchases', /^There is nothing to restore/]
  ]) {
    test(`explains ${buttonName} when the store's mode is ${mode}`, async ({ app }) => {
      await expect(app.getControl('Continue')).toBeVisible();
      await app.callStandIn('billing.setMode', mode);
      await app.tapControl(buttonName);
      await expect(app.getText(message)).toBeVisible();
    });
  }

  test('unlocks when a pending purchase is approved', async ({ app }) => {
    await app.callStandIn('billing.setMode', 'pending');
    await app.tapControl('Continue');
    await expect(app.getText(/waiting for approval/)).toBeVisible();
    await app.callStandIn('billing.approvePendingPurchase');
    await app.waitForSheetsToClose();
  });

  test('loads prices on retry after the store was unreachable', async ({ app }) => {
    await app.submitSheet('Close');
    await app.callStandIn('billing.setMode', 'unreachable');
    await app.tapControl('Read-only');
    await expect(app.getControl('Try again')).toBeVisible();
    await app.callStandIn('billing.setMode', 'success');
    await app.tapControl('Try again');
    await expect(app.getText('$2.99 a month')).toBeVisible();
  });

  test('buys once on a double tap', async ({ app, page }) => {
    await expect(app.getControl('Continue')).toBeVisible();
    await app.callStandIn('billing.setMode', 'slow');
    await app.getControl('Continue').dblclick();
    await app.waitForSheetsToClose();
    expect(await page.evaluate(() => globalThis.standIns.billing.purchaseCount)).toBe(1);
  });
});
