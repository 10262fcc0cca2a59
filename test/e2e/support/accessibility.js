import { expect } from '@playwright/test';
import axe from 'axe-core';

// The themes differ only in colour.
const AXE_OPTIONS = { dark: { runOnly: ['color-contrast', 'link-in-text-block'] }, light: {} };

// Runs in the page.
async function graveViolations(options) {
  // Colours are read as they are drawn, so a fade or a change of theme must be over first.
  await new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn)));
  // One on a screen that is out of sight stands still, and would never finish.
  const fades = document
    .getAnimations()
    .filter(
      ({ effect }) => effect.getTiming().iterations !== Infinity && effect.target.checkVisibility(),
    );
  await Promise.allSettled(fades.map(({ finished }) => finished));
  const { violations } = await globalThis.axe.run({ resultTypes: ['violations'], ...options });
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
    );
}

/**
 * Fails the test if axe finds a serious or critical violation, in either theme, in what the page
 * shows now. The test carries on, so that one run reports every screen.
 */
export async function expectAccessible(page, name) {
  if (!(await page.evaluate(() => 'axe' in globalThis))) await page.evaluate(axe.source);
  // A dialog gets its role only once it has faded in.
  await expect(page.locator('[aria-modal]:not([role], [aria-hidden=true])')).toHaveCount(0);
  for (const [colorScheme, options] of Object.entries(AXE_OPTIONS)) {
    await page.emulateMedia({ colorScheme });
    expect
      .soft(await page.evaluate(graveViolations, options), `${name}, ${colorScheme}`)
      .toEqual([]);
  }
}
