import axe from 'axe-core';
import {
  findClippedPlaceholders,
  findClippedTexts,
  findSmallTargets,
  waitForStableLayout,
} from './layoutChecks.js';

const MIN_TARGET_SIZE = 44;
const STABLE_FRAME_COUNT = 5;
// axe skips the contrast of text that is scrolled out of view.
const AXE_VIEWPORT_HEIGHT = 2600;

// axe also skips text under any other element, even a transparent one.
const HIDE_SNACKBAR_LAYER_CSS = `
  [data-testid='snackbar-layer'] { visibility: hidden; }
  [data-testid='snackbar-layer'] > * { visibility: visible; }`;

const DEFAULT_DISPLAY = { colorScheme: 'dark', fontScale: 1 };
const LIGHT_DISPLAY = { colorScheme: 'light', fontScale: 1 };
const LARGE_TEXT_DISPLAY = { colorScheme: 'light', fontScale: 2 };

const getBody = page => page.locator('body');

export const setDisplay = async (phone, { colorScheme, fontScale }) => {
  await phone.page.emulateMedia({ colorScheme });
  await phone.setDeviceSetting('fontScale', fontScale);
  await getBody(phone.page).evaluate(waitForStableLayout, STABLE_FRAME_COUNT);
};

const listAxeViolations = async page => {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
    await page.addStyleTag({ content: HIDE_SNACKBAR_LAYER_CSS });
  }
  return page.evaluate(async () => {
    // The only iframe is Preview's sandboxed document, which runs no script.
    const { passes, violations } = await window.axe.run({
      iframes: false,
      preload: false,
      resultTypes: ['violations'],
    });
    const hasText = document.body.innerText.trim() !== '';
    if (hasText && !passes.some(({ id }) => id === 'color-contrast')) {
      throw new Error('axe measured the color-contrast of no text');
    }
    return violations.flatMap(({ id, nodes }) =>
      nodes.map(node => `axe ${id}: ${node.failureSummary} ${node.html}`),
    );
  });
};

/**
 * Lists the accessibility problems of the current screen, and leaves the phone
 * dark at the default text size.
 */
export const auditScreen = async phone => {
  const { page } = phone;
  const body = getBody(page);
  const viewport = page.viewportSize();

  await setDisplay(phone, LARGE_TEXT_DISPLAY);
  const clippedTexts = await body.evaluate(findClippedTexts);
  const clippedPlaceholders = await body.evaluate(findClippedPlaceholders);

  // axe runs at the default size, because it accepts less contrast in large text.
  await page.setViewportSize({ ...viewport, height: AXE_VIEWPORT_HEIGHT });
  await setDisplay(phone, LIGHT_DISPLAY);
  const lightViolations = await listAxeViolations(page);

  await setDisplay(phone, DEFAULT_DISPLAY);
  const darkViolations = await listAxeViolations(page);

  await page.setViewportSize(viewport);
  await body.evaluate(waitForStableLayout, STABLE_FRAME_COUNT);
  const smallTargets = await body.evaluate(findSmallTargets, MIN_TARGET_SIZE);

  return [
    ...clippedTexts,
    ...clippedPlaceholders,
    ...lightViolations.map(violation => `Light theme, ${violation}`),
    ...darkViolations.map(violation => `Dark theme, ${violation}`),
    ...smallTargets,
  ];
};
