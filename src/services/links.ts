import { addEventListener, getInitialURL } from 'expo-linking';

/** Reports the link that launched the app, then each later one. Returns the unsubscribe function. */
export type SubscribeToLinks = (listener: (link: string) => void) => () => void;

export const subscribeToLinks: SubscribeToLinks = (listener) => {
  void getInitialURL().then((link) => link && listener(link));
  const subscription = addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
};
