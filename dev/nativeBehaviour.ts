/** Makes the browser behave like a phone where the sheets depend on it. */
import { TextInput, type HostInstance } from 'react-native';

// react-native-web lacks this method, which @gorhom/bottom-sheet calls when an input loses focus.
TextInput.State.currentlyFocusedInput = () => document.activeElement as unknown as HostInstance;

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
