import { expect, test } from './support/fixtures';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 400 },
  { width: 844, height: 390 },
  { width: 820, height: 1180 },
  { width: 1180, height: 820 },
  { width: 390, height: 844 }
];

/** Names the top screen's controls that lie under any part of the toast, and any part that is off screen. */
function listToastProblems(page) {
  return page.getByRole('alert').evaluate((toast) => {
    const { left, top, right, bottom } = toast.getBoundingClientRect();
    const problems = new Set();
    for (let x = left + 2; x < right - 1; x += 8) {
      for (let y = top + 2; y < bottom - 1; y += 8) {
        const elements = document.elementsFromPoint(x, y);
        if (elements.length === 0) problems.add('off screen');
        for (const element of elements) {
          const control = element.closest('button, input, textarea, [aria-checked], [role=tab]');
          if (control && !toast.contains(control) && !control.closest('[aria-hidden=true]'))
            problems.add(control.ariaLabel ?? control.textContent);
        }
      }
    }
    return [...problems];
  });
}

test('shows a toast over no control, on any screen and at any size', async ({ app, page }) => {
  async function expectClearToast(screenName) {
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      const message = `${screenName} at ${viewport.width}×${viewport.height}`;
      await expect.poll(() => listToastProblems(page), { message }).toEqual([]);
    }
  }

  await app.openApp('', '2027-01-07T11:18:00Z');
  await app.setWritesFailing(true);
  await app.addItems('Read 21:00');
  await expectClearToast('dial');
  await app.tapControl('Show list');
  await expectClearToast('list');
  await app.tapControl('Settings');
  await expectClearToast('settings');
});

test.describe('on a small phone', () => {
  test.use({ viewport: { width: 375, height: 667 } });

  test('shows the whole calendars card above the toast that it follows', async ({ app, page }) => {
    await app.openApp();
    await app.tapControl('Every night');
    await expect(app.getControl('Show my calendars')).toBeVisible();
    await expect(page.getByTestId('onboarding-card')).toBeInViewport({ ratio: 1 });
    await expect(app.getControl('Undo')).toBeVisible();
  });

  test('hides a hint for as long as a toast would cut it off', async ({ app, page }) => {
    await app.openApp('?data=empty', '2027-01-07T10:10:00Z');
    await app.tapControl('Every night');
    await app.tapControl('Dismiss');
    await app.addItems('Write 10:00-11:00');
    await expect(app.getControl('Dismiss')).toBeHidden();
    await expect(app.getControl('Undo')).toBeVisible();

    await page.clock.fastForward('00:08');
    await expect(app.getControl('Dismiss')).toBeInViewport({ ratio: 1 });
  });

  test('holds a card back while Anytime chips take its room', async ({ app, page }) => {
    await app.openApp();
    await app.tapControl('Every night');
    await app.addItems('Stamps today');
    await expect(app.getControl('Stamps, anytime')).toBeVisible();
    await expect(page.getByTestId('onboarding-card')).toHaveCount(0);
  });
});

test.describe('in German, on a small phone held sideways', () => {
  test.use({ viewport: { width: 568, height: 320 }, locale: 'de-DE' });

  test('keeps Undo inside its toast', async ({ app, page }) => {
    await app.openApp();
    await app.tapControl('Jede Nacht');
    const undoBox = await app.getControl('Rückgängig').boundingBox();
    const toastBox = await page.getByRole('status').boundingBox();
    expect(undoBox.x + undoBox.width).toBeLessThan(toastBox.x + toastBox.width);
  });
});
