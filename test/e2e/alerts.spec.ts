import { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

test.beforeEach(({ app }) => app.openApp());

const getFirstAlert = async (app) => (await app.callStandIn('notifier.pending'))[0];
const expectFirstAlert = (app, title) =>
  expect.poll(async () => (await getFirstAlert(app))?.title).toBe(title);

test.describe('a tablet that receives an item without having asked for permission', () => {
  let tablet;
  test.beforeEach(async ({ app, context }) => {
    tablet = new AppPage(await context.newPage());
    await tablet.openApp('?device=b', null);
    await tablet.page.evaluate(
      () => (globalThis.standIns.notifier.currentPermission = 'undetermined')
    );
    await app.page.bringToFront();
    await app.addItems('Run 7:00-7:45');
    await tablet.page.bringToFront();
  });

  test('schedules its alerts from the chip', async () => {
    await tablet.tapControl('Alerts are off');
    await expectFirstAlert(tablet, 'Run');
    await expect(tablet.getControl('Alerts are off')).toBeHidden();
  });

  test('can hide the chip', async () => {
    await tablet.tapControl('Hide the notice about alerts');
    await expect(tablet.getControl('Alerts are off')).toBeHidden();
  });
});

test('stays silent after a restart with "Alerts on this device" off', async ({ app }) => {
  await expectFirstAlert(app, 'Your day');
  await app.tapControl('Settings');
  await app.tapControl('Alerts on this device', 'switch');
  await expectFirstAlert(app, undefined);
  await app.reloadApp();
  await app.tapControl('Settings');
  await expect(app.getControl('Alerts on this device', 'switch')).not.toBeChecked();
  await expectFirstAlert(app, undefined);
});

test('gives a new item the default early alert', async ({ app }) => {
  await app.tapControl('Settings');
  await app.tapControl(/^Early alert for new items/);
  await app.tapControl(/^10 min/, 'radio');
  await app.submitSheet('Close');
  await app.addItems('Run 7:00-7:45');
  await expectFirstAlert(app, 'Run in 10 min');
});
