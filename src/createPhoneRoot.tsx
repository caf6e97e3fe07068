import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/App';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import type { AppServices } from '@/services/appServices';

/** The restart needs a resumed activity. */
function AppRestart({ restartApp }: Pick<AppServices, 'restartApp'>): null {
  const isInForeground = useIsInForeground();
  useEffect(() => {
    if (isInForeground) restartApp().catch(console.warn);
  }, [isInForeground, restartApp]);
  return null;
}

/**
 * Returns the phone's root component. Android mounts it again in the same runtime when it recreates
 * the activity, as after a change of text size. By then expo-speech has shut its engine down, and
 * only a new runtime gets another.
 */
export function createPhoneRoot(services: AppServices): ComponentType {
  let hasMounted = false;

  return function PhoneRoot(): ReactElement {
    const [isActivityRecreated] = useState(Platform.OS === 'android' && hasMounted);
    useEffect(() => {
      hasMounted = true;
    }, []);

    return (
      <>
        <App services={services} />
        {isActivityRecreated && <AppRestart restartApp={services.restartApp} />}
      </>
    );
  };
}
