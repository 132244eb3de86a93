import { expect } from '@playwright/test';
import { TEST_PORTS } from '../../../dev/emulator-project.mjs';
import { PRESENT } from '../../support/templates';
import { createPhotoFile } from './photos';

export const FIRESTORE_URL = new RegExp(`:${TEST_PORTS.firestore}/`);

/** The app as an auditor uses it. Locators see only the screen on top. */
export class AppPage {
  consoleErrors = [];

  constructor(page) {
    this.page = page;
    page.on('pageerror', error => this.consoleErrors.push(error.message));
    page.on('console', message => {
      // Chromium itself logs every refused or failed request.
      const isAppError =
        message.type() === 'error' &&
        !message.text().startsWith('Failed to load resource');
      if (isAppError) this.consoleErrors.push(message.text());
    });
  }

  getById = testId => this.page.getByTestId(testId).filter({ visible: true });
  getText = text => this.page.getByText(text).filter({ visible: true });
  getButton = name => this.page.getByRole('button', { name, exact: true });
  getTab = name => this.page.getByRole('tab', { name });
  getAuditCard = audit => this.getById(`audit-card-${audit.id}`);
  getItemRow = itemIndex => this.getById(`item-row-item-${itemIndex}`);
  getItemRows = () => this.getById(/^item-row-/);
  getChoice = (itemIndex, choiceIndex) =>
    this.getById(`choice-item-${itemIndex}-${choiceIndex}`);

  tap = testId => this.getById(testId).click();
  pressButton = name => this.getButton(name).click();
  setOffline = isOffline => this.page.context().setOffline(isOffline);
  restart = () => this.page.reload();

  /** Lists recycle their rows, so the DOM order is not the order on screen. */
  readTextsTopDown(locator) {
    return locator.evaluateAll(elements =>
      elements
        .sort(
          (left, right) =>
            left.getBoundingClientRect().top -
            right.getBoundingClientRect().top,
        )
        .map(element => element.innerText.split('\n')[0]),
    );
  }

  async setDevControl(name, value) {
    await this.tap('dev-panel');
    await this.getById(`dev-${name}`).selectOption(value);
    await this.tap('dev-panel');
  }

  async submitCredentials({ email, password }) {
    await this.getById('email').fill(email);
    await this.getById('password').fill(password);
    await this.tap('sign-in');
  }

  async signIn(auditor = this.auditor) {
    await this.submitCredentials(auditor);
    await expect(this.getText(/^Last sync/)).toBeVisible();
  }

  openAudit = audit => this.tap(`audit-row-${audit.id}`);

  async signInAndOpen(audit) {
    await this.signIn();
    await this.openAudit(audit);
  }

  async download() {
    await this.tap('download');
    await expect(this.getById('start')).toBeEnabled();
  }

  async signInAndStart(audit, { isOffline = false } = {}) {
    await this.signInAndOpen(audit);
    await this.download();
    await this.setOffline(isOffline);
    await this.tap('start');
    await expect(this.getById('item-search')).toBeVisible();
  }

  async openItemAndChoose(itemIndex, choiceIndex) {
    await this.getItemRow(itemIndex).click();
    await this.getChoice(itemIndex, choiceIndex).click();
  }

  async answerItem(itemIndex, choiceIndex = PRESENT) {
    await this.openItemAndChoose(itemIndex, choiceIndex);
    await this.tap('back');
  }

  async signInAndReview(audit, options) {
    await this.signInAndStart(audit, options);
    for (const itemIndex of audit.items.keys())
      await this.answerItem(itemIndex);
    await this.tap('finish');
  }

  async scanCode(code) {
    await this.getById('scanner-code').fill(code);
    await this.getById('scanner-code').press('Enter');
  }

  async openFileChooser(buttonName) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    return fileChooser;
  }

  async attachFile(name, buffer) {
    const fileChooser = await this.openFileChooser('Attach file');
    await fileChooser.setFiles({ name, mimeType: 'application/pdf', buffer });
  }

  async takePhoto(photoOptions) {
    const photoCount = await this.getById('photo').count();
    const fileChooser = await this.openFileChooser('Take photo');
    await fileChooser.setFiles(await createPhotoFile(this.page, photoOptions));
    await expect(this.getById('photo')).toHaveCount(photoCount + 1);
  }

  async drawSignature(role) {
    const pad = this.getById(`signature-pad-${role}`);
    await pad.evaluate(element => element.scrollIntoView({ block: 'center' }));
    await pad.hover({ position: { x: 40, y: 60 } });
    const { x, y } = await pad.boundingBox();
    await this.page.mouse.down();
    for (let step = 1; step <= 16; step += 1) {
      await this.page.mouse.move(
        x + 40 + step * 10,
        y + 55 + 25 * Math.sin(step * 1.3),
      );
    }
    await this.page.mouse.up();
  }

  async completeSignature(role, printedName = 'Sam Carter') {
    await this.drawSignature(role);
    await this.getById(`printed-name-${role}`).fill(printedName);
  }

  async completeBothSignatures() {
    await this.drawSignature('auditor');
    await this.completeSignature('customer');
  }

  async signAudit() {
    await this.completeBothSignatures();
    await this.tap('sign');
    await expect(this.getById('report-preview')).toBeVisible();
  }

  async returnToPlanning() {
    while (await this.getById('back').isVisible()) await this.tap('back');
  }
}
