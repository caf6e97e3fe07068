/**
 * Runs in the page and makes a colour scheme change reach every component. The browser lets React
 * render between two listeners, and react-native-web replaces its listener on each render, so some
 * components miss the change. An event that a script dispatches runs its listeners uninterrupted.
 */
export function redispatchMediaChanges(): void {
  const matchMedia = window.matchMedia.bind(window);
  window.matchMedia = (query) => {
    const queryList = matchMedia(query);
    queryList.addEventListener('change', (event) => {
      if (!event.isTrusted) return;
      event.stopImmediatePropagation();
      const { matches, media } = event;
      queryList.dispatchEvent(new MediaQueryListEvent('change', { matches, media }));
    });
    return queryList;
  };
}
