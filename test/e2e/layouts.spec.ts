import { expect, test } from './support/fixtures';
import { visitEveryScreen } from './support/screenTour';

const CASES = [
  [320, 568, 'de'],
  [320, 568, 'ja'],
  [390, 844, 'en'],
  [390, 420, 'en'],
  [844, 390, 'en'],
  [820, 1180, 'en'],
  [1180, 820, 'en']
];

/** Runs in the page. Lists the top screen's controls that leave the window, and text that overflows. */
function listClippedElements() {
  const screen = [...document.querySelectorAll('main, [role=dialog]')].at(-1);
  const isScrollable = (element, axis) =>
    element &&
    (getComputedStyle(element)[axis] === 'auto' || isScrollable(element.parentElement, axis));

  return [...screen.querySelectorAll('button, input, [role=radio], [dir=auto]')]
    .filter((element) => {
      const { left, right, top, bottom } = element.getBoundingClientRect();
      const leavesWindow =
        (!isScrollable(element, 'overflowX') && (left < 0 || right > innerWidth + 1)) ||
        (!isScrollable(element, 'overflowY') && (top < 0 || bottom > innerHeight + 1));
      const isNotePreview = element.textContent.includes('Bring the blue folder');
      return (
        leavesWindow ||
        (element.dir === 'auto' && !isNotePreview && element.scrollWidth > element.clientWidth + 1)
      );
    })
    .map((element) => element.ariaLabel ?? element.textContent);
}

for (const [width, height, language] of CASES) {
  test.describe(`at ${width}×${height} in ${language}`, () => {
    test.use({ viewport: { width, height }, locale: language });

    test('clips nothing on any screen', async ({ app, page }) => {
      await visitEveryScreen(app, language, async (screenName) =>
        expect.soft(await page.evaluate(listClippedElements), screenName).toEqual([])
      );
    });
  });
}

test('keeps full-size weekday targets within the margins at 320 points', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.openApp();
  await app.tapControl('Routines');
  await app.tapControl('Create');
  await app.tapControl('Sunday', 'checkbox');
  const card = await page
    .getByRole('group')
    .filter({ has: app.getControl('Sunday', 'checkbox') })
    .boundingBox();
  const target = await app.getControl('Sunday', 'checkbox').boundingBox();
  expect(card).toMatchObject({ x: 16, width: 288 });
  expect(target.width).toBeGreaterThanOrEqual(44);
});

test('scrolls the landscape list to now', async ({ app, page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await app.openApp('', '2027-01-07T19:30:00Z');
  await expect(page.getByTestId('day-list').getByText('Dinner')).toBeInViewport();
});

test('keeps a draft while the window changes to landscape and to a tablet', async ({
  app,
  page
}) => {
  await app.openApp();
  await app.tapControl('Add');
  await app.fillFields({ Title: 'Read 21:00 45m' });
  await page.setViewportSize({ width: 844, height: 390 });
  await page.setViewportSize({ width: 820, height: 1180 });
  await app.submitSheet();
  await app.expectItems(['Read, 21:00–21:45, upcoming']);
});
