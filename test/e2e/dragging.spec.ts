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

test('moves the arc under the finger', async ({ app, page }) => {
  await app.holdAndMove('09:30', 150);
  const { x } = await app.getDialPoint(720);
  const readCenterX = async () => {
    const box = await page.getByTestId('dragged-arc').boundingBox();
    return box.x + box.width / 2;
  };
  await expect.poll(readCenterX).toBeCloseTo(x, 0);
});

test('resizes by a handle without a second long press or a swipe', async ({ app, page }) => {
  await app.holdAndMove('09:30', 0);
  await expect(page.getByTestId('dragged-arc')).toBeVisible();
  const [origin, ...points] = await Promise.all(
    [600, 615, 630, 660, 720].map((minute) => app.getDialPoint(minute))
  );
  await app.runWithPausedClock(async () => {
    await app.releaseTouch();
    await expect(page.getByTestId('handles')).toBeVisible();
    await app.sendTouch('touchStart', origin);
    for (const point of points) await app.sendTouch('touchMove', point);
    await app.releaseTouch();
  });
  await app.expectItems(['Write, 09:00–12:00, upcoming']);
});

test('changes day with a swipe that starts on an arc', async ({ app, page }) => {
  await app.swipeOver(app.dial.getByRole('button', { name: /^Write, / }), -160, 0);
  await expect(page.getByRole('heading')).toHaveText('Friday');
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
  await expect(app.center).toContainText('09:00–10:00');
  await page.mouse.move(to.x, to.y, { steps: 8 });
  await page.mouse.up();
  await expect(app.getControl('Write, 11:00–12:00, upcoming')).toBeVisible();
});
