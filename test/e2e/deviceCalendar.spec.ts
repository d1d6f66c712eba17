import { expect, test } from './support/fixtures';

const REVIEW = 'Review, 09:00–10:00, upcoming';
const EVENTS = [
  {
    id: 'a',
    title: 'Review',
    start: '2027-01-07T09:00Z',
    end: '2027-01-07T10:00Z',
    location: 'Room 2'
  },
  { id: 'b', title: 'Bin day', start: '2027-01-07', end: '2027-01-08', allDay: true }
];

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.callStandIn('calendar.setEvents', EVENTS);
  await app.tapControl('Settings');
  await app.tapControl('Show my calendars', 'switch');
  await expect(app.getControl('Work', 'switch')).toBeChecked();
});

test("shows an event's place and calendar, and hides it", async ({ app }) => {
  await app.submitSheet('Close');
  await app.tapDial('09:30');
  await expect(app.getControl('Review', 'dialog')).toContainText('PlaceRoom 2CalendarWork');
  await app.submitSheet('Hide');
  await app.expectItems([]);
});

test('brings a hidden event back with Undo', async ({ app }) => {
  await app.submitSheet('Close');
  await app.tapDial('09:30');
  await app.submitSheet('Hide');
  await app.tapControl('Undo');
  await app.expectItems([REVIEW]);
});

test('does not drag an event', async ({ app }) => {
  await app.submitSheet('Close');
  await app.dragDial('09:30', 60);
  await app.expectItems([REVIEW]);
});

test('shows an all-day event as a chip on its day alone', async ({ app }) => {
  await app.submitSheet('Close');
  await expect(app.getControl('Bin day')).toBeVisible();
  await app.selectWeekday('Friday');
  await expect(app.getControl('Bin day')).toBeHidden();
});

test('explains withdrawn access and links to the system settings', async ({ app, page }) => {
  await app.callStandIn('calendar.setMode', 'denied');
  await app.tapControl(/isn't allowed to read your calendars/);
  expect(await page.evaluate(() => globalThis.standIns.calendar.settingsOpenCount)).toBe(1);
});

test('cuts a long all-day title so that the next chip stays in view', async ({ app }) => {
  const longEvent = {
    ...EVENTS[1],
    id: 'a',
    title: 'Annual planning days of the whole department'
  };
  await app.callStandIn('calendar.setEvents', [longEvent, EVENTS[1]]);
  await app.submitSheet('Close');
  await expect(app.getControl(longEvent.title)).toBeVisible();
  await expect(app.getControl('Bin day')).toBeInViewport();
});
