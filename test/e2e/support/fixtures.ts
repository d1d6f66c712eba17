import { expect, test as baseTest } from '@playwright/test';

import { AppPage } from './AppPage';

// Modalize always requests the native animation driver, which a browser lacks.
const NATIVE_DRIVER_WARNING = 'Animated: `useNativeDriver` is not supported';

/** Every test also asserts that the console stays clean and that no request leaves the app's origin. */
export const test = baseTest.extend({
  app: async ({ context, page }, provideFixture) => {
    const problems = [];
    context.on('weberror', (webError) => problems.push(webError.error().stack));
    context.on('console', (message) => {
      if (
        ['error', 'warning'].includes(message.type()) &&
        !message.text().startsWith(NATIVE_DRIVER_WARNING)
      )
        problems.push(message.text());
    });
    await context.route(
      (url) => url.origin !== process.env.E2E_BASE_URL,
      (route) => {
        problems.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      }
    );

    await provideFixture(new AppPage(page));
    expect(problems).toEqual([]);
  }
});

export { expect };
