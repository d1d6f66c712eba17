import { expect, test } from './support/fixtures';

test.describe('at 09:55', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp('?data=empty', '2027-01-07T09:55:00Z');
    await app.addItems('Write 9:00-10:00', 'Mail 10:00-10:30');
  });

  test('repairs the day in two taps and says what moved', async ({ app, page }) => {
    await app.center.tap();
    await app.tapControl('+15');
    await expect(page.getByText('Mail moved to 10:15').last()).toBeVisible();
    await app.expectItems(['Write, 09:00–10:15, current', 'Mail, 10:15–10:45, upcoming']);
  });

  test('marks the current task done', async ({ app }) => {
    await app.center.tap();
    await app.submitSheet('Done');
    await app.expectItems(['Write, 09:00–10:00, done', 'Mail, 10:00–10:30, upcoming']);
  });

  test('makes a task Anytime and fits it in again', async ({ app }) => {
    await app.center.tap();
    await app.submitSheet('Make Anytime');
    await app.tapControl('Write, anytime');
    await app.submitSheet('Fit in');
    await app.expectItems(['Mail, 10:00–10:30, upcoming', 'Write, 10:30–11:30, upcoming']);
  });
});

test('restarts the morning from a task that has ended', async ({ app, page }) => {
  await app.openApp();
  await app.addItems('Shower 7:00-7:15', 'Breakfast 7:15-7:35', 'Study 7:45-9:00');
  await page.clock.fastForward('01:40:00');
  await app.tapControl('Show list');
  await app.tapControl('Shower, 07:00–07:15, past');
  await page.clock.setSystemTime(new Date('2027-01-07T07:40:00Z'));
  await app.submitSheet('Start now');
  await app.expectItems([
    'Shower, 07:40–07:55, current',
    'Breakfast, 07:55–08:15, upcoming',
    'Study, 08:15–09:30, upcoming'
  ]);
});

test('moves the whole night when the task before it runs over', async ({ app }) => {
  await app.openApp('?data=empty', '2027-01-07T22:30:00Z');
  await app.addItems('Read 22:00-23:00', 'Sleep 11pm-7am');
  await app.center.tap();
  await app.submitSheet('+5');
  await app.expectItems(['Read, 22:00–23:05, current', 'Sleep, 23:05–07:05, upcoming']);
});

test('names what does not fit and moves it to tomorrow', async ({ app }) => {
  await app.openApp('?data=empty', '2027-01-07T22:30:00Z');
  await app.addItems('Film 21:00-23:00', 'Read 23:00-23:50');
  await app.center.tap();
  await app.tapControl('+30');
  await expect(app.getText(/stays where it was: Read$/)).toBeVisible();
  await app.submitSheet('Move to tomorrow');
  await app.expectItems(['Film, 21:00–23:30, current']);
});

test('drags an Anytime chip onto the ring', async ({ app, page }) => {
  await app.openApp();
  await app.addItems('Buy stamps today');
  await app.sendTouch('touchStart', await app.getTapPoint(app.getControl('Buy stamps, anytime')));
  await page.clock.runFor(1000);
  for (const minuteOfDay of [780, 810, 840])
    await app.sendTouch('touchMove', await app.getDialPoint(minuteOfDay));
  await app.releaseTouch();
  await app.expectItems(['Buy stamps, 14:00–14:30, upcoming']);
});

test.describe('the morning after three missed tasks', () => {
  test.beforeEach(async ({ app, page }) => {
    await app.openApp();
    await app.addItems(
      'Write 9:00-10:00',
      'Mail 10:00-10:30',
      'Gym 18:00-19:00',
      'Run tomorrow 6:00-7:00'
    );
    await page.clock.fastForward('24:00:00');
    await app.tapControl('3 from yesterday');
  });

  test('fits them all in with a second tap', async ({ app }) => {
    await app.submitSheet('Fit all in');
    await app.expectItems([
      'Run, 06:00–07:00, current',
      'Write, 07:00–08:00, upcoming',
      'Mail, 08:00–08:30, upcoming',
      'Gym, 08:30–09:30, upcoming'
    ]);
  });

  test('lets only one go on a double tap', async ({ app, page }) => {
    await app.doubleTap(app.getControl('Let go: Gym'));
    await expect(page.getByRole('button', { name: /^Let go: / })).toHaveCount(2);
  });

  test('closes once each has been dealt with', async ({ app }) => {
    await app.tapControl('Done: Write', 'checkbox');
    await app.tapControl('Let go: Gym');
    await app.submitSheet('Anytime: Mail');
    await expect(app.getControl('Mail, anytime')).toBeVisible();
    await expect(app.getControl(/from yesterday/)).toBeHidden();
  });
});
