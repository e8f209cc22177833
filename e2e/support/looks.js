import path from 'node:path';
import { expect } from '@playwright/test';
import axe from 'axe-core';

const nextFrames = (page) =>
  page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));

/** Runs `visit(scheme)` with the system in dark mode and then in light. The app's theme must be left on System. */
export async function inBothThemes(page, visit) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await nextFrames(page);
    await visit(colorScheme);
  }
}

/** Saves NAME-light.png and NAME-dark.png in SCREENSHOT_DIR. Without that setting it does nothing. */
export async function screenshot(page, name, { settle = 600 } = {}) {
  const folder = process.env.SCREENSHOT_DIR;
  if (!folder) return;
  await inBothThemes(page, async (scheme) => {
    await page.waitForTimeout(settle);
    await page.screenshot({ path: path.join(folder, `${name}-${scheme}.png`) });
  });
}

/** Runs in the page. Names each control that is drawn smaller than a thumb. */
function smallTargets() {
  const roles = ['button', 'link', 'tab', 'radio', 'switch', 'checkbox'].map((role) => `[role=${role}]`);
  return [...document.querySelectorAll(['button', 'a', 'input', 'textarea', ...roles].join())]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
    .map((control) => `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}×${control.offsetHeight}`);
}

/** Fails on a target under 44 points, and on anything that axe rates serious or critical in either theme. */
export async function expectAccessible(page, name = page.url()) {
  expect.soft(await page.evaluate(smallTargets), `small targets on ${name}`).toEqual([]);
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  await inBothThemes(page, async (scheme) => {
    const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`));
    expect.soft(findings, `${name} in ${scheme}`).toEqual([]);
  });
}
