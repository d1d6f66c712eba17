import { expect, test } from './support/fixtures';

test.describe('at 09:55', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp('?data=empty', '2027-01-07T09:55:00Z');
    await app.addItems('Write 9:00-10:00', 'Mail 10:00-10:30');
  });

  test('repairs the day in two taps', async ({ app }) => {
    await app.addItems('Lunch 12:30');
    await app.tapControl('Add');
    await app.fillFields({ Title: 'Dentist 11:00-12:00' });
    await app.tapControl('Fixed time', 'switch');
    await app.submitSheet();

    await app.center.tap();
    await app.submitSheet('+15');
    await app.expectItems([
      'Write, 09:00–10:15, current',
      'Mail, 10:15–10:45, upcoming',
      'Dentist, 11:00–12:00, upcoming',
      'Lunch, 12:30–13:00, upcoming'
    ]);
  });

  test('undoes a replan at once', async ({ app }) => {
    await app.center.tap();
    await app.submitSheet('Start now');
    await app.expectItems(['Write, 09:55–10:55, current', 'Mail, 10:55–11:25, upcoming']);
    await app.tapControl('Undo');
    await app.expectItems(['Write, 09:00–10:00, current', 'Mail, 10:00–10:30, upcoming']);
  });

  test('marks the current task done and ends its live activity', async ({ app, page }) => {
    await app.center.tap();
    await app.submitSheet('Done');
    await expect(app.center).toContainText('Mail');
    await expect.poll(() => page.evaluate(() => globalThis.standIns.widgets.liveTask)).toBeNull();
  });

  test('marks a task done from the list', async ({ app }) => {
    await app.tapControl('Show list');
    await app.tapControl('Done: Mail', 'checkbox');
    await app.expectItems(['Write, 09:00–10:00, current', 'Mail, 10:00–10:30, done']);
  });

  test('moves the current task to tomorrow', async ({ app }) => {
    await app.center.tap();
    await app.submitSheet('Move to tomorrow');
    await app.selectWeekday('Friday');
    await app.expectItems(['Write, 09:00–10:00, upcoming']);
  });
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
