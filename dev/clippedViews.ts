// A browser scrolls a clipped view to reveal a field or a button in it, which leaves a sheet that
// was sliding in out of position. A phone scrolls only scroll views.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof Element && getComputedStyle(target).overflowY === 'hidden') {
      target.scrollTop = 0;
    }
  },
  { capture: true },
);
