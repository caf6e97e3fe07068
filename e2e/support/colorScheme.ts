/**
 * The browser's own media change event misses some components. Chromium drops it if a render reads
 * `matches` first, and react-native-web replaces listeners when React renders between two of them.
 * An event that a script dispatches has neither problem, so each change is followed by one.
 */
import type { Page } from '@playwright/test';

import type { ColorScheme } from '@/theme/colors';

const EVENT_NAME = 'mediaemulated';

/** Must be called before the page loads. */
export async function installMediaChangeRelay(page: Page): Promise<void> {
  await page.addInitScript((eventName) => {
    const matchMedia = window.matchMedia.bind(window);
    window.matchMedia = (query) => {
      const queryList = matchMedia(query);
      window.addEventListener(eventName, () => {
        queryList.dispatchEvent(new MediaQueryListEvent('change', { matches: queryList.matches }));
      });
      return queryList;
    };
  }, EVENT_NAME);
}

export async function setColorScheme(page: Page, colorScheme: ColorScheme): Promise<void> {
  await page.emulateMedia({ colorScheme });
  await page.evaluate((eventName) => window.dispatchEvent(new Event(eventName)), EVENT_NAME);
}
