import { expect, test } from './support/fixtures';

const getRows = (page) => page.getByTestId('agenda-rows').getByRole('button');

test('ticks due reminders from their shared row', async ({ app, page }) => {
  await app.openApp('', '2027-01-07T23:30:00Z');
  await expect(getRows(page)).toHaveText(['Bins out+1due 21:00', 'ShowerFri 07:00']);
  await app.tapControl('Done: Bins out', 'checkbox');
  await expect(getRows(page)).toHaveText(['Vitaminsdue 10:00', 'ShowerFri 07:00']);
});

for (const [width, height] of [
  [320, 568],
  [390, 420]
]) {
  test(`keeps the dial in place as rows, chips and toasts appear at ${width}×${height}`, async ({
    app,
    page
  }) => {
    await page.setViewportSize({ width, height });
    await app.openApp();
    const expectedBox = await app.dial.boundingBox();
    await app.addItems('Collect the repaired bicycle from the shop by the station 17:00');
    await expect(app.getControl('Undo')).toBeVisible();
    await expect(getRows(page).getByText('17:00')).toBeInViewport({ ratio: 1 });
    expect(await app.dial.boundingBox()).toEqual(expectedBox);
  });
}

test('settles on the next day after a swipe that starts on a row', async ({ app, page }) => {
  await app.openApp('');
  const expectedBox = await app.dial.boundingBox();
  await app.swipeOver(getRows(page).first(), -120, 0);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Friday');
  await expect.poll(() => app.dial.boundingBox()).toEqual(expectedBox);
});

test('pages the week strip by week', async ({ app, page }) => {
  await app.openApp();
  const selectedTab = page.getByRole('tab', { selected: true });
  await app.swipeOver(page.getByTestId('week-strip'), 120, 0);
  await expect(selectedTab).toHaveAccessibleName('Thursday 31 December');
  await app.selectWeekday('Sunday');
  await page.keyboard.press('ArrowRight');
  await expect(selectedTab).toHaveAccessibleName('Monday 4 January');
  await expect(selectedTab).toBeInViewport({ ratio: 1 });
});

test('remembers that the list was open', async ({ app, page }) => {
  await app.openApp('', '2027-01-07T22:00:00Z');
  await app.tapControl('Show list');
  await app.reloadApp();
  await expect(page.getByTestId('day-list').getByLabel('Buy stamps, anytime')).toBeVisible();
});

test('saves the night that the handles were dragged to', async ({ app }) => {
  await app.openApp('?data=empty', '2027-01-07T12:00:00Z');
  await app.dragDial('23:00', -60);
  await app.tapControl('Every night');
  await app.expectItems(['Sleep, 22:00–07:00, past', 'Sleep, 22:00–07:00, upcoming']);
});

test('gives a new user sleep and meetings from the cards', async ({ app, page }) => {
  await app.openApp('?data=empty', '2027-01-07T08:00:00Z');
  await app.callStandIn('calendar.setEvents', [
    { id: 'call', title: 'Call', start: '2027-01-07T11:30:00Z', end: '2027-01-07T12:00:00Z' }
  ]);
  await app.tapControl('Every night');
  await app.tapControl('Show my calendars');
  await app.expectItems([
    'Sleep, 23:00–07:00, past',
    'Call, 11:30–12:00, upcoming',
    'Sleep, 23:00–07:00, upcoming'
  ]);
  await expect(page.getByRole('checkbox')).toHaveAccessibleName('Done: Sleep');
  await expect(page.getByTestId('onboarding-card')).toHaveCount(0);
});
