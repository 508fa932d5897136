import type { Page } from '@playwright/test';

/** Names the controls and texts that are cut off at a side, unless they can be scrolled to. */
export const cutOff = (page: Page) =>
  page.evaluate(() => {
    const isCut = (node: Element): boolean => {
      const { left, right, width } = node.getBoundingClientRect();
      for (let box = node.parentElement; box && width > 0; box = box.parentElement) {
        const { overflowX } = getComputedStyle(box);
        if (overflowX === 'visible') continue;
        const edge = box.getBoundingClientRect();
        return overflowX === 'hidden' && (left < edge.left - 1 || right > edge.right + 1);
      }
      return false;
    };
    const nodes = document.querySelectorAll('button, input, [tabindex="0"], [dir="auto"]');
    return [...nodes]
      .filter((node) => !node.closest('[aria-hidden="true"], [inert]') && isCut(node))
      .map((node) => node.ariaLabel ?? node.textContent);
  });

/** As a phone's largest text does. A browser's own zoom would only narrow the window. */
export const doubleText = (page: Page) =>
  page.evaluate(() => {
    const texts = document.querySelectorAll<HTMLElement>('[dir="auto"]:not([data-doubled])');
    for (const node of texts) {
      const { fontSize, lineHeight, fontFamily } = getComputedStyle(node);
      if (!fontFamily.includes('Inter')) continue;
      node.dataset.doubled = '';
      node.style.fontSize = `${2 * parseFloat(fontSize)}px`;
      node.style.lineHeight = `${2 * parseFloat(lineHeight)}px`;
    }
  });
