import { TextInput, type HostInstance } from 'react-native';

// react-native-web lacks this method, which @gorhom/bottom-sheet calls when an input loses focus.
TextInput.State.currentlyFocusedInput = () => document.activeElement as unknown as HostInstance;
