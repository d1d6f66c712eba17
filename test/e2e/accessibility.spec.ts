import axe from 'axe-core';

import { expect, test } from './support/fixtures';
import { visitEveryScreen } from './support/screenTour';

test.beforeEach(({ page }) => page.addInitScript(axe.source));

async function listViolations(page) {
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({ resultTypes: ['violations'] })
  );
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html}`);
}

for (const colorScheme of ['dark', 'light']) {
  test.describe(`in the ${colorScheme} theme`, () => {
    test.use({ colorScheme });

    test('axe finds no violation on any screen', async ({ app, page }) => {
      await visitEveryScreen(app, 'en', async (screenName) =>
        expect.soft(await listViolations(page), screenName).toEqual([])
      );
    });

    test('axe finds no violation in the list with a toast', async ({ app, page }) => {
      await app.openApp('', '2027-01-07T11:18:00Z');
      await app.tapControl('Show list');
      await app.tapControl('Done: Lunch', 'checkbox');
      await app.getControl('Undo').tap({ trial: true });
      await app.waitForAnimations();
      expect(await listViolations(page)).toEqual([]);
    });

    test('axe finds no violation in a dialog', async ({ app, page }) => {
      await app.openApp();
      await app.addItems('Run 7:00');
      await app.tapControl(/^Run, .*upcoming$/);
      await app.tapControl('Delete');
      await expect(app.getControl('Delete “Run”?', 'dialog')).toBeVisible();
      expect(await listViolations(page)).toEqual([]);
    });
  });
}
