import { expect, test as baseTest } from '@playwright/test';

import { AppPage } from './AppPage';

/** Every test also asserts that the console stays clean and that no request leaves the app's origin. */
export const test = baseTest.extend({
  app: async ({ context, page }, provideFixture) => {
    const problems = [];
    context.on('weberror', (webError) => problems.push(webError.error().stack));
    context.on(
      'console',
      (message) => ['error', 'warning'].includes(message.type()) && problems.push(message.text())
    );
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
