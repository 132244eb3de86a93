/** Retakes the README's pictures from a freshly started `npm run dev`. */
import path from 'node:path';
import { chromium } from '@playwright/test';
import { buildWarehouseItems } from '../seed/sample-templates.mjs';
import { TEST_AUDITOR } from '../seed/sample-week.mjs';
import { getLaunchOptions } from './chromium.mjs';
import { ROOT_DIRECTORY } from './processes.mjs';

const SETTLE_DELAY_MS = 800;

const browser = await chromium.launch(getLaunchOptions());
const page = await browser.newPage({
  viewport: { width: 390, height: 868 },
  deviceScaleFactor: 1.5,
});
const getById = testId => page.getByTestId(testId).filter({ visible: true });

async function tapInOrder(...testIds) {
  for (const testId of testIds) await getById(testId).click();
}

async function saveScreenshot(name) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page
    .locator('.dev-phone')
    .screenshot({ path: path.join(ROOT_DIRECTORY, `docs/images/${name}.png`) });
}

await page.goto('http://127.0.0.1:8081');
await tapInOrder('dev-panel');
await getById('dev-location').selectOption('at_site');
await getById('email').fill(TEST_AUDITOR.email);
await getById('password').fill(TEST_AUDITOR.password);
await tapInOrder(
  'dev-panel',
  'sign-in',
  'audit-row-northgate-motors',
  'download',
  'back',
);
await tapInOrder('audit-row-harbour-foods', 'accept', 'download', 'back');
await page.getByText('2 of 3 ready offline').waitFor();
await saveScreenshot('planning');

await tapInOrder('audit-row-northgate-motors', 'start', 'item-row-vehicle-1');
await tapInOrder(
  'choice-vehicle-1-0',
  'next',
  'choice-vehicle-2-1',
  'next',
  'choice-vehicle-3-3',
);
await saveScreenshot('item');
await tapInOrder('back');
await saveScreenshot('item-list');

await tapInOrder(
  'back',
  'back',
  'audit-row-harbour-foods',
  'start',
  'item-row-line-1',
);
for (const { id } of buildWarehouseItems())
  await tapInOrder(`choice-${id}-0`, 'item-main-action');
await tapInOrder('finish', 'signature-pad-auditor', 'signature-pad-customer');
await getById('printed-name-customer').fill('Sam Carter');
await tapInOrder('sign');
await getById('report-preview').waitFor();
await saveScreenshot('report');
await browser.close();
