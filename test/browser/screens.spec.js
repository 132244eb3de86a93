/** Visits each screen in each state, checks it, and saves its picture in test-results/. */
import { buildVehicleItems } from '../../dev/seed/sample-templates.mjs';
import { planAudit } from '../support/back-office';
import {
  buildItems,
  buildPdfBytes,
  NEEDS_COMMENT,
  NEEDS_PHOTO,
} from '../support/templates';
import { expect, test } from './support/fixtures';
import {
  findAccessibilityViolations,
  findClippedText,
  scaleText,
} from './support/screen-checks';

const FADE_DURATION_MS = 400;
const LAYOUTS = {
  small: { viewport: { width: 320, height: 568 }, fontScale: 1 },
  regular: { viewport: { width: 390, height: 844 }, fontScale: 1 },
  'large-text': { viewport: { width: 390, height: 844 }, fontScale: 1.6 },
  tablet: { viewport: { width: 820, height: 1180 }, fontScale: 1 },
};

for (const [layoutName, { viewport, fontScale }] of Object.entries(LAYOUTS)) {
  async function checkScreen({ page }, stateName) {
    await page.waitForTimeout(FADE_DURATION_MS);
    await page.screenshot({
      path: `test-results/screens/${layoutName}/${stateName}.png`,
    });
    expect.soft(await findClippedText(page), stateName).toEqual([]);
    expect.soft(await findAccessibilityViolations(page), stateName).toEqual([]);
  }

  test.describe(`${layoutName} layout is accessible and unclipped`, () => {
    test.use({ viewport });
    test.beforeEach(({ app }) => scaleText(app.page, fontScale));

    test('on sign-in, planning and detail', async ({ app, auditor }) => {
      await app.submitCredentials({ ...auditor, password: 'wrong' });
      await expect(app.getText('Wrong e-mail or password.')).toBeVisible();
      await checkScreen(app, '01-sign-in');
      await app.signIn();
      await checkScreen(app, '02-planning-empty');
      const audit = await planAudit(auditor, {
        status: 'assigned',
        dayOffset: -1,
      });
      await planAudit(auditor, {
        clientName: 'Northgate Motors and Commercial Vehicle Leasing Limited',
      });
      await app.tap('sync');
      await expect(app.getAuditCard(audit)).toBeVisible();
      await checkScreen(app, '03-planning');
      await app.openAudit(audit);
      await checkScreen(app, '04-detail-assigned');
      await app.tap('decline');
      await checkScreen(app, '05-decline');
      await app.pressButton('Cancel');
      await app.tap('accept');
      await expect(app.getById('download')).toBeVisible();
      await audit.publishVersion(2, []);
      await app.tap('download');
      await expect(app.getButton('Retry download')).toBeVisible();
      await checkScreen(app, '06-detail-download-failed');
    });

    test('on the item list and the scanner', async ({ app, auditor }) => {
      const audit = await planAudit(auditor, { items: buildVehicleItems(120) });
      await app.signInAndStart(audit);
      await app.tap('item-row-vehicle-1');
      await checkScreen(app, '07-item');
      await app.tap('choice-vehicle-1-0');
      await app.tap('back');
      await checkScreen(app, '08-item-list');
      await app.pressButton('Jump to a section');
      await checkScreen(app, '09-sections');
      await app.pressButton('Close');
      await app.getById('item-search').fill('skoda');
      await checkScreen(app, '10-search');
      await app.pressButton('Clear search');
      await app.tap('scan');
      await app.scanCode(audit.items[0].ref);
      await checkScreen(app, '11-scanner');
      await audit.update({ status: 'cancelled' });
      await app.returnToPlanning();
      await app.tap('sync');
      await app.openAudit(audit);
      await expect(
        app.getText('The planner cancelled this audit'),
      ).toBeVisible();
      await checkScreen(app, '12-detail-cancelled');
    });

    test('on evidence, review, report and settings', async ({
      app,
      auditor,
    }) => {
      await app.setDevControl('location', 'off_site');
      await app.setDevControl('mediaStore', 'failing');
      await app.signInAndStart(
        await planAudit(auditor, { items: buildItems(2) }),
      );
      await app.openItemAndChoose(0, NEEDS_COMMENT);
      await checkScreen(app, '13-item-needs-comment');
      await app.getById('comment').fill('Sent to the Hull depot on Monday.');
      await app.tap('next');
      await app.getChoice(1, NEEDS_PHOTO).click();
      await app.takePhoto();
      await app.attachFile('Delivery note 2291.pdf', buildPdfBytes(40000));
      await app.getById('file').scrollIntoViewIfNeeded();
      await checkScreen(app, '14-item-evidence');
      await app.tap('photo');
      await checkScreen(app, '15-photo');
      await app.pressButton('Close');
      await app.tap('back');
      await checkScreen(app, '16-item-list-complete');
      await app.tap('finish');
      await checkScreen(app, '17-review');
      await app.completeBothSignatures();
      await checkScreen(app, '18-review-signed');
      await app.tap('sign');
      await expect(app.getById('report-preview')).toBeVisible();
      await checkScreen(app, '19-report');
      await app.pressButton('View answers');
      await app.getItemRow(0).click();
      await checkScreen(app, '20-item-read-only');
      await app.returnToPlanning();
      await checkScreen(app, '21-planning-upload-failed');
      await app.getTab('Settings').click();
      await app.setOffline(true);
      await checkScreen(app, '22-settings-offline');
      await app.pressButton('Sign out');
      await checkScreen(app, '23-sign-out');
    });

    test('with long and right-to-left text', async ({ app, auditor }) => {
      const longLabel =
        'corroded, fractured or insecure, to the extent that it may fail '.repeat(
          5,
        );
      const choices = Array.from({ length: 30 }, (_, index) => ({
        code: index,
        label: index === 0 ? 'موجود وسليم' : `${index} ${longLabel}`,
      }));
      const items = buildItems(1, () => ({
        title: 'منصة أرز، ١٢٠ كيسًا',
        instruction: 'عُدّ الأكياس وافحص التغليف.',
        choices,
      }));
      await app.signInAndStart(await planAudit(auditor, { items }));
      await app.setDevControl('freeSpace', 'full');
      await app.openItemAndChoose(0, 0);
      await checkScreen(app, '24-item-long-not-saved');
    });
  });
}
