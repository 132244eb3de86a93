import { planAudit } from '../support/back-office';
import {
  buildItems,
  NEEDS_COMMENT,
  NEEDS_PHOTO,
  PRESENT,
  SOLD,
} from '../support/templates';
import { expect, test } from './support/fixtures';

const KEYBOARD_HEIGHT = 340;

test.describe('on an open item', () => {
  test.beforeEach(async ({ app, auditor }) => {
    await app.signInAndStart(await planAudit(auditor), { isOffline: true });
    await app.getItemRow(0).click();
  });

  test('a choice shows what it still needs', async ({ app }) => {
    await app.getChoice(0, NEEDS_PHOTO).click();
    await expect(app.getButton('Add a photo')).toBeVisible();
    await app.getChoice(0, NEEDS_COMMENT).click();
    await app.getById('comment').fill('  stolen     ');
    await expect(app.getText('4 more characters')).toBeVisible();
  });

  test('a cleared answer comes back with Undo', async ({ app }) => {
    await app.getChoice(0, SOLD).click();
    await app.pressButton('Clear answer');
    await expect(app.getById('item-state')).toHaveText('Unanswered');
    await app.pressButton('Undo');
    await expect(app.getChoice(0, SOLD)).toBeChecked();
  });

  test('a comment survives a kill right after its last keystroke', async ({
    app,
  }) => {
    await app.getById('comment').pressSequentially('Left side dented');
    await expect(app.getById('save-status')).toHaveText('Saved');
    await app.restart();
    await app.pressButton('Continue');
    await app.getItemRow(0).click();

    await expect(app.getById('comment')).toHaveValue('Left side dented');
  });

  test('a failed write says "Not saved", and Retry saves it', async ({
    app,
  }) => {
    await app.setDevControl('freeSpace', 'full');
    await app.getChoice(0, PRESENT).click();
    await expect(app.getText('Not saved')).toBeVisible();
    await expect(app.getText(/^Saved$/)).toBeHidden();
    await app.setDevControl('freeSpace', 'plenty');
    await app.pressButton('Retry');
    await expect(app.getById('save-status')).toHaveText('Saved');
    await app.restart();

    await expect(app.getText('1 of 3 answered')).toBeVisible();
  });

  test('"Next unanswered" skips an answered item', async ({ app }) => {
    await app.tap('next');
    await app.getChoice(1, PRESENT).click();
    await app.tap('previous');
    await app.pressButton('Next unanswered');

    await expect(app.getById('item-title')).toHaveText('Pallet 2');
  });

  test('the comment and the buttons stay in view when the window shrinks for a keyboard', async ({
    app,
  }) => {
    await app.tap('comment');
    await app.page.setViewportSize({
      width: 390,
      height: 844 - KEYBOARD_HEIGHT,
    });

    await expect(app.getById('comment')).toBeInViewport({ ratio: 1 });
    await expect(app.getById('next')).toBeInViewport({ ratio: 1 });
  });
});

test('a double tap on a row does not answer the item under the finger', async ({
  app,
  auditor,
}) => {
  await app.signInAndStart(await planAudit(auditor));
  const { y, height } = await app.getItemRow(1).boundingBox();
  const tapPoint = [195, y + height / 2];
  await app.page.mouse.dblclick(...tapPoint);
  await app.getChoice(1, PRESENT).click({ trial: true });
  await expect(app.getById('item-state')).toHaveText('Unanswered');

  // A later tap on the same point does answer, so a choice was under it.
  await app.page.mouse.click(...tapPoint);
  await expect(app.getById('item-state')).not.toHaveText('Unanswered');
});

test('a long list of choices can be filtered', async ({ app, auditor }) => {
  const choices = Array.from({ length: 30 }, (_, index) => ({
    code: index,
    label: index === 27 ? 'Corrodé' : 'Other',
  }));
  await app.signInAndStart(
    await planAudit(auditor, { items: buildItems(1, () => ({ choices })) }),
  );
  await app.getItemRow(0).click();
  await app.page.getByLabel('Filter choices').fill('corrode');

  await expect(app.page.getByRole('radio')).toHaveText(['Corrodé']);
});
