/** Meets 30 units of the 600-vehicle lot in random order, offline, and counts the taps. */
import {
  buildVehicleItems,
  createRandomPicker,
} from '../../dev/seed/sample-templates.mjs';
import { planAudit } from '../support/back-office';
import { expect, test } from './support/fixtures';

const UNIT_COUNT = 30;
const vehicles = buildVehicleItems(600);

function pickVehicles(seed) {
  const pickRandom = createRandomPicker(seed);
  const pickedVehicles = new Set();
  while (pickedVehicles.size < UNIT_COUNT)
    pickedVehicles.add(pickRandom(vehicles));
  return pickedVehicles;
}

/** A plain click() would scroll while the double-tap guard covers the choice. */
async function tapWithoutScrolling(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  const point = [x + width / 2, y + height / 2];
  const isUnderPoint = (element, coordinates) =>
    element.contains(document.elementFromPoint(...coordinates));
  await expect
    .poll(() => locator.evaluate(isUnderPoint, point), { intervals: [50] })
    .toBe(true);
  await locator.page().mouse.click(...point);
}

const readEffort = app => app.page.evaluate(() => window.effort);

test.beforeEach(async ({ app, auditor }) => {
  await app.signInAndStart(await planAudit(auditor, { items: vehicles }), {
    isOffline: true,
  });
  await app.page.evaluate(() => {
    window.effort = { tapCount: 0, scrollCount: 0 };
    window.addEventListener(
      'pointerup',
      () => (window.effort.tapCount += 1),
      true,
    );
    window.addEventListener(
      'scroll',
      () => (window.effort.scrollCount += 1),
      true,
    );
  });
});

test('by search, a unit takes two taps and no scrolling', async ({ app }) => {
  await app.tap('item-search');
  for (const { id, ref } of pickVehicles(1)) {
    await expect(app.getById('item-search')).toBeFocused();
    await app.page.keyboard.type(`${ref.slice(-6)}\n`);
    await tapWithoutScrolling(app.getById(`choice-${id}-0`));
    await app.pressButton('Find next');
  }

  expect(await readEffort(app)).toEqual({
    tapCount: 1 + 2 * UNIT_COUNT,
    scrollCount: 0,
  });
  await expect(app.getText('30 of 600 answered')).toBeVisible();
});

test('by scan, a unit takes two taps and no scrolling', async ({ app }) => {
  await app.tap('scan');
  for (const { id, ref } of pickVehicles(2)) {
    await app.scanCode(ref);
    await tapWithoutScrolling(app.getById(`choice-${id}-0`));
    await app.pressButton('Scan next');
  }

  expect(await readEffort(app)).toEqual({
    tapCount: 1 + 2 * UNIT_COUNT,
    scrollCount: 0,
  });
  await app.tap('back');
  await expect(app.getText('30 of 600 answered')).toBeVisible();
});
