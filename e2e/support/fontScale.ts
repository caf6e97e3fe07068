import type { TextProps } from 'react-native';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/**
 * Runs in the page and emulates the phone's text size setting. react-native-web drops the scaling
 * props before they reach the DOM, so they are read from the components that rendered an element.
 */
export function emulateFontScale(fontScale: number): void {
  function getScale(element: HTMLElement): number {
    const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
    let fiber = (fiberEntry?.[1] as Fiber | undefined)?.return;
    while (fiber && typeof fiber.type !== 'string') {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
      fiber = fiber.return;
    }
    return fontScale;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[dir="auto"]')) {
      element.style.setProperty('text-size-adjust', `${getScale(element) * 100}%`);
    }
  }).observe(document, { childList: true, subtree: true });
}
