import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns true while the app is visible, which includes iOS's `inactive` state under a prompt. */
export function useIsInForeground(): boolean {
  const [appState, setAppState] = useState(AppState.currentState);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);
  return appState !== 'background';
}
