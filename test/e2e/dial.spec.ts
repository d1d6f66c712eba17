import { estimateTextWidthEm } from '@/utils/textWidth';

import { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

async function addReminder(app, line) {
  await app.tapControl('Add');
  await app.fillFields({ Title: line });
  await app.tapControl('Reminder', 'radio');
  await app.submitSheet();
}

test('acceptance check 4: task states', async ({ app, page }) => {
  await app.openApp('?data=empty', '2027-01-07T10:30:00Z');
  await app.addItems('Mail 8:00-9:00', 'Write 10:00-11:00', 'Lunch 12:00-13:00');
  await app.expectItems([
    'Mail, 08:00–09:00, past',
    'Write, 10:00–11:00, current',
    'Lunch, 12:00–13:00, upcoming'
  ]);

  const styles = await app.dial
    .locator('path[fill-opacity]')
    .evaluateAll((arcs) =>
      arcs.map((arc) =>
        ['fill-opacity', 'stroke-width'].map((name) => Number(arc.getAttribute(name)))
      )
    );
  expect(styles).toEqual([
    [0.36, 0],
    [1, 0],
    [0.24, 1.4]
  ]);

  const handAngle = await page
    .getByTestId('hand')
    .evaluate(({ cx, cy }) => Math.atan2(cx.baseVal.value, -cy.baseVal.value));
  expect((handAngle / Math.PI) * 12).toBeCloseTo(10.5, 1);
});

test('acceptance check 8: time-zone change', async ({ app, browser, context }) => {
  await app.openApp();
  await app.addItems('Run tomorrow 7:00-7:45');

  const travelContext = await browser.newContext({
    timezoneId: 'Asia/Karachi',
    storageState: await context.storageState()
  });
  const travelApp = new AppPage(await travelContext.newPage());
  await travelApp.openApp();
  await expect(travelApp.center).toContainText('11:00');
  await travelApp.swipeOver(travelApp.dial, -160, 0);
  await expect(travelApp.getText('Tomorrow')).toBeVisible();
  await travelApp.expectItems(['Run, 07:00–07:45, upcoming']);
  await travelContext.close();
});

test('counts down in the center, beside the time of day', async ({ app, page }) => {
  await app.openApp();
  await app.addItems('Write 10:00-12:00');
  await page.clock.pauseAt('2027-01-07T11:28:10Z');
  await expect(app.center).toHaveText('Write32 min left11:28');
});

test('does not clip the minutes under a title of two lines', async ({ app }) => {
  await app.openApp();
  await app.addItems('Call the landlord about the heating 9:00-10:00');
  const figure = app.center.getByText(/^in \d.*(h|min)$/);
  expect(await figure.evaluate((element) => element.scrollHeight - element.clientHeight)).toBe(0);
});

test('ticks the item that the center names', async ({ app, page }) => {
  await app.openApp();
  await app.addItems('Write 9:00-10:00');
  await addReminder(app, 'Pills 6:15');
  await app.center.tap();
  await app.submitSheet('Done');
  await app.expectItems(['Pills, 06:15, done', 'Write, 09:00–10:00, upcoming']);
  await expect(page.getByTestId('tick')).toHaveCount(1);
});

test('draws each title as wide as its layout expects', async ({ app, page }) => {
  const titles = ['Team meeting', 'Frühstück', '保育園のお迎え'];
  await app.openApp();
  await app.addItems(...titles.map((title, index) => `${title} ${13 + 2 * index}:00 30m`));
  for (const title of titles) {
    const widthEm = await page
      .getByTestId('dial-title')
      .getByText(title)
      .evaluate((element) => element.scrollWidth / parseFloat(element.style.fontSize));
    expect(Math.abs(widthEm - estimateTextWidthEm(title))).toBeLessThan(0.3);
  }
});

test('opens an item by its title', async ({ app, page }) => {
  await app.openApp();
  await app.addItems('Mail 9:00 5m', 'Call 9:05 5m');
  await app.waitForTouchShield();
  const { x, y, width, height } = await page.getByTestId('dial-title').last().boundingBox();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await expect(app.getField('Title')).toHaveValue('Call');
});

test('ignores Enter after a tap on a corner', async ({ app, page }) => {
  await app.openApp('');
  await app.dial.tap({ position: { x: 20, y: 20 } });
  await page.keyboard.press('Enter');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('shows an empty past day without a hand', async ({ app, page }) => {
  await app.openApp();
  await app.swipeOver(app.dial, 160, 0);
  await expect(app.center).toHaveText('Nothing recorded');
  await expect(page.getByTestId('hand')).toHaveCount(0);
});

test('opens a 5-minute task from a touch beside it', async ({ app }) => {
  await app.openApp();
  await app.addItems('Stretch 9:00 5m');
  await app.tapDial('09:30');
  await expect(app.getField('Title')).toHaveValue('Stretch');
});

test('opens each of two reminders at the same minute', async ({ app }) => {
  await app.openApp();
  for (const title of ['Pills', 'Water']) await addReminder(app, `${title} 8:00`);

  const openedTitles = [];
  for (const ringIndex of [0, 1]) {
    await app.tapDial('08:00', ringIndex);
    openedTitles.push(await app.getField('Title').inputValue());
    await app.submitSheet('Close');
  }
  expect(openedTitles.sort()).toEqual(['Pills', 'Water']);
});

test('opens a fourth overlap from the center', async ({ app }) => {
  await app.openApp();
  await app.addItems('First 9:00 2h', 'Other 9:10 2h', 'Third 9:20 2h', 'Fourth 9:30 2h');
  await app.tapControl('+1: Fourth');
  await app.tapControl('Fourth, 09:30–11:30, upcoming');
  await expect(app.getField('Title')).toHaveValue('Fourth');
});

test('draws markup in a title as text', async ({ app }) => {
  await app.openApp();
  await app.addItems('R&D <draft> 9:00 4h');
  await expect(app.dial.getByTestId('dial-title')).toHaveText('R&D <draft>');
});

test.describe('left open past midnight', () => {
  test.beforeEach(({ app }) => app.openApp('?data=empty', '2027-01-07T23:58:00Z'));

  test('moves to the new day', async ({ app, page }) => {
    await page.clock.fastForward('03:00');
    await expect(page.getByRole('heading')).toHaveText('Friday');
  });

  test('keeps a browsed day', async ({ app, page }) => {
    await app.selectWeekday('Monday');
    await page.clock.fastForward('03:00');
    await expect(app.getText('4 days ago')).toBeVisible();
  });
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('uses the 12-hour clock', async ({ app }) => {
    await app.openApp();
    await app.addItems('Run 7am 45m');
    await expect(app.getControl(/^Run, 7:00\sAM–7:45\sAM, upcoming$/)).toBeVisible();
    await expect(app.dial).toContainText('12 AM36 AM912 PM36 PM9');
  });
});
