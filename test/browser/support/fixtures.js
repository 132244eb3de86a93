import path from 'node:path';
import { test as baseTest, expect } from '@playwright/test';
import { TEST_PORTS } from '../../../dev/emulator-project.mjs';
import { createAuditor } from '../../support/back-office';
import { AppPage } from './app-page';

const APP_URL = 'http://127.0.0.1:8181';
const BUILD_DIRECTORY = path.resolve(__dirname, '../../../dev/web/dist');

export const SITE_POSITION = {
  latitude: 53.7925,
  longitude: -1.5389,
  accuracy: 12,
};

/** A new browser context is a new phone. */
export async function launchApp(context) {
  // Served from disk, so the app restarts offline as an installed one does.
  await context.route(`${APP_URL}/**`, route => {
    const { pathname } = new URL(route.request().url());
    return route.fulfill({
      path: path.join(
        BUILD_DIRECTORY,
        pathname === '/' ? 'index.html' : pathname,
      ),
    });
  });
  await context.addInitScript(emulatorPorts => {
    localStorage['stockwalk-dev-settings'] ??= JSON.stringify({
      state: { emulatorPorts },
      version: 0,
    });
  }, TEST_PORTS);
  await context.grantPermissions(['geolocation', 'local-network-access']);
  await context.setGeolocation(SITE_POSITION);
  const app = new AppPage(await context.newPage());
  await app.page.goto(APP_URL);
  return app;
}

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires destructuring.
  auditor: async ({}, provide) => provide(await createAuditor()),

  app: async ({ context, auditor }, provide) => {
    const app = await launchApp(context);
    app.auditor = auditor;
    await provide(app);
    expect(app.consoleErrors).toEqual([]);
  },
});

export { expect };
