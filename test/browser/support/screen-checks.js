import { AxeBuilder } from '@axe-core/playwright';

export async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

/** Returns the text that overflows its box or the screen, except by an ellipsis. */
export function findClippedText(page) {
  return page.locator('[dir=auto]').evaluateAll(elements =>
    elements
      .filter(
        element =>
          element.checkVisibility() &&
          !element.closest('input, textarea, [role=tablist]'),
      )
      .filter(element => {
        const { left, right } = element.getBoundingClientRect();
        const overflowsBox =
          element.scrollWidth > element.clientWidth + 1 ||
          element.scrollHeight > element.clientHeight + 2;
        const hasEllipsis =
          getComputedStyle(element).textOverflow === 'ellipsis';
        return (
          left < 0 ||
          right > window.innerWidth + 1 ||
          (overflowsBox && !hasEllipsis)
        );
      })
      .map(element => element.textContent),
  );
}

/** Imitates the phone's font size setting. */
export function scaleText(page, fontScale) {
  return page.evaluate(scale => {
    for (const rule of document.getElementById('react-native-stylesheet').sheet
      .cssRules) {
      if (rule.style?.fontSize.endsWith('px'))
        rule.style.fontSize = `${parseFloat(rule.style.fontSize) * scale}px`;
    }
  }, fontScale);
}
