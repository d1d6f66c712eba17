import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.addItems('Write 9:00-10:00');
});

test('acceptance check 5: drag a task', async ({ app }) => {
  await app.dragDial('09:30', 300);
  await app.expectItems(['Write, 14:00–15:00, upcoming']);

  const readAlertTimes = async () =>
    (await app.callStandIn('notifier.pending'))
      .filter(({ title }) => title.includes('Write'))
      .map(({ fireAt }) => fireAt.toISOString());
  await expect
    .poll(readAlertTimes)
    .toEqual(['2027-01-07T14:00:00.000Z', '2027-01-07T15:00:00.000Z']);
});

test('shows the new times in the center and saves nothing until release', async ({ app }) => {
  await app.holdAndMove('09:30', 60);
  await expect(app.center).toContainText('10:00–11:00');
  await app.expectItems(['Write, 09:00–10:00, upcoming']);
});

test('plays a haptic on the hold and on each step', async ({ app, page }) => {
  await app.dragDial('09:30', 60);
  expect(await page.evaluate(() => globalThis.standIns.hapticTickCount)).toBe(5);
});

test('stops at 00:00 without jumping across the top', async ({ app }) => {
  await app.dragDial('09:30', -720);
  await app.expectItems(['Write, 00:00–01:00, past']);
});

test('resizes a task by its end', async ({ app }) => {
  await app.dragDial('09:57', 90);
  await app.expectItems(['Write, 09:00–11:30, upcoming']);
});

test('drags a reminder', async ({ app }) => {
  await app.tapDial('09:30');
  await app.tapControl('Reminder', 'radio');
  await app.submitSheet();
  await app.dragDial('09:00', 120);
  await app.expectItems(['Write, 11:00, upcoming']);
});

test('undoes a drag that is released while still moving', async ({ app }) => {
  await app.holdAndMove('09:30', 120);
  await app.sendTouch('touchEnd');
  await expect(app.getText('Moved')).toBeVisible();
  await app.tapControl('Undo');
  await app.expectItems(['Write, 09:00–10:00, upcoming']);
});

test('drags with a mouse without also opening the task', async ({ app, page }) => {
  const [from, to] = [await app.getDialPoint(570), await app.getDialPoint(690)];
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await expect(app.center).toContainText('1 h');
  await page.mouse.move(to.x, to.y, { steps: 8 });
  await page.mouse.up();
  await expect(app.getControl('Write, 11:00–12:00, upcoming')).toBeVisible();
});

test('does not drag when the setting is off', async ({ app }) => {
  await app.tapControl('Settings');
  await app.tapControl('Drag tasks on the dial', 'switch');
  await app.submitSheet('Close');
  await app.holdAndMove('09:30', 15);
  await expect(app.center).toContainText('in 3 h');
});
