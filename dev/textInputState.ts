import { TextInput, type HostInstance } from 'react-native';

// react-native-web lacks this method, which @gorhom/bottom-sheet calls when an input loses focus.
TextInput.State.currentlyFocusedInput = () => document.activeElement as unknown as HostInstance;

// A browser scrolls to a focused input, which would shift a sheet that is still sliding in.
HTMLInputElement.prototype.focus = function focusWithoutScrolling(this: HTMLInputElement): void {
  HTMLElement.prototype.focus.call(this, { preventScroll: true });
};
