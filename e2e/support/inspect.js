import { expect } from '@playwright/test';
import axe from 'axe-core';

/**
 * Runs in the page. Doubles all text as a phone's setting does, which spares the map and
 * honours `allowFontScaling` and `maxFontSizeMultiplier`. Gives the function that undoes it.
 */
function doubleText() {
  function scaleOf(element) {
    const fiberName = Object.keys(element).find((name) => name.startsWith('__reactFiber'));
    // Only the components that drew this very element have a say.
    const isOwn = (fiber) =>
      fiber && (fiber.stateNode === element || !(fiber.stateNode instanceof Element));
    for (let fiber = element[fiberName]; isOwn(fiber); fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
    }
    return element.closest('.area-map') ? 1 : 2;
  }

  const sizes = [...document.body.querySelectorAll('*')].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight, scale: scaleOf(element), style: element.style.cssText };
  });
  for (const { element, fontSize, lineHeight, scale } of sizes) {
    element.style.fontSize = `calc(${scale} * ${fontSize})`;
    if (lineHeight !== 'normal') element.style.lineHeight = `calc(${scale} * ${lineHeight})`;
  }
  return () => sizes.forEach(({ element, style }) => (element.style.cssText = style));
}

/** Runs in the page. Lists the text that is cut off where no scrolling can reach it. */
function clippedText() {
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ];
  // Glyphs may stand a little outside their line.
  const SLACK = 3;

  function isCutOff(node, { overflow, start, end }) {
    const range = new Range();
    range.selectNode(node);
    let box = range.getBoundingClientRect();
    for (let holder = node.parentElement; holder; holder = holder.parentElement) {
      const kind = getComputedStyle(holder)[overflow];
      const limit = holder.getBoundingClientRect();
      if (['auto', 'scroll'].includes(kind)) {
        // Scrolling brings it into this box, which must itself be in view and have room for a line.
        if (limit[end] - limit[start] < Math.min(44, box[end] - box[start] - SLACK)) return true;
        box = limit;
      } else if (
        kind !== 'visible' &&
        (box[start] < limit[start] - SLACK || box[end] > limit[end] + SLACK)
      )
        return true;
    }
    return false;
  }

  function isStuckUnderTabs(element) {
    const tabs = document.querySelector('[role=tablist]:not([aria-label])');
    if (!tabs?.checkVisibility() || !element.closest('[role=main]')) return false;
    for (let holder = element; holder; holder = holder.parentElement) {
      if (getComputedStyle(holder).overflowY === 'auto') return false;
    }
    return element.getBoundingClientRect().bottom > tabs.getBoundingClientRect().top;
  }

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const clipped = [];
  while (texts.nextNode()) {
    const node = texts.currentNode;
    const isShown =
      node.data.trim() &&
      node.parentElement.checkVisibility({ opacityProperty: true }) &&
      !node.parentElement.closest('[aria-hidden="true"], .area-map');
    if (
      isShown &&
      (AXES.some((axis) => isCutOff(node, axis)) || isStuckUnderTabs(node.parentElement))
    )
      clipped.push(node.data.trim());
  }
  if (document.documentElement.scrollWidth > innerWidth)
    clipped.push('(the page scrolls sideways)');
  return clipped;
}

/** Checks a screen for access faults and clipping, and saves its pictures under test-results. */
export async function inspect({ page }, name) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.evaluate(() =>
    Promise.all([
      document.fonts.ready,
      ...document.getAnimations().map((motion) => motion.finished),
    ]),
  );

  async function checkFit(picture) {
    await page.screenshot({ path: `test-results/screens/${picture}.png` });
    expect.soft(await page.evaluate(clippedText), picture).toEqual([]);
  }
  await checkFit(name);

  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run());
  const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
      name,
    )
    .toEqual([]);

  const undo = await page.evaluateHandle(doubleText);
  await checkFit(`double-${name}`);
  await undo.evaluate((restore) => restore());
}
