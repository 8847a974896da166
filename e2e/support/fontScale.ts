import type { Page } from '@playwright/test';

/**
 * Simulates the system's text size. react-native-web ignores `allowFontScaling` and
 * `maxFontSizeMultiplier`, so they are read from each element's React props.
 */
export function setFontScale(page: Page, fontScale: number) {
  return page.evaluate((scale) => {
    function getMaxScale(element: Element): number {
      const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
      for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
      }
      return Infinity;
    }

    // A filled animation overrides a style without changing what React has set.
    function scaleText() {
      for (const animation of document.getAnimations()) {
        if (animation.id === 'fontScale') animation.cancel();
      }
      if (scale === 1) return;
      for (const element of document.querySelectorAll('div[dir], span, h1, input, textarea')) {
        const multiplier = Math.min(scale, getMaxScale(element));
        const style = getComputedStyle(element);
        const [fontSize, lineHeight] = [style.fontSize, style.lineHeight].map((value) =>
          value === 'normal' ? value : `${parseFloat(value) * multiplier}px`,
        );
        element.animate([{ fontSize, lineHeight }], { id: 'fontScale', fill: 'forwards' });
      }
    }

    scaleText();
    window.fontScaleObserver?.disconnect();
    window.fontScaleObserver = new MutationObserver(scaleText);
    window.fontScaleObserver.observe(document.body, { childList: true, subtree: true });
  }, fontScale);
}
