import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { AppServices } from '@/services/appServices';
import { loadStores } from '@/store/loadStores';
import { fontAssets } from '@/theme/fontAssets';

import type { AppContextValue } from './useAppContext';

/**
 * Loads the fonts and the persisted state behind the splash screen. Returns null until then, and
 * throws a failure to the nearest error boundary.
 */
export function useStartup(services: AppServices): AppContextValue | null {
  const [result, setResult] = useState<AppContextValue | Error | null>(null);

  useEffect(() => {
    Promise.all([loadStores(services), loadAsync(fontAssets)]).then(
      ([stores]) => setResult({ services, stores }),
      (cause: unknown) => setResult(new Error('Start-up failed.', { cause })),
    );
  }, [services]);

  useEffect(() => {
    if (result) hideSplashScreen();
  }, [result]);

  if (result instanceof Error) throw result;
  return result;
}
