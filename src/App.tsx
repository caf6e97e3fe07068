import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppErrorBoundary } from '@/AppErrorBoundary';
import { BackgroundTasks } from '@/components/BackgroundTasks';
import { ModalSheetHost } from '@/components/ui/ModalSheet';
import { ToastTimer } from '@/components/ui/Toast';
import { DoubleTapGuard } from '@/components/ui/Touchable';
import { AppContext, type AppContextValue } from '@/hooks/useAppContext';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppServices } from '@/services/appServices';
import { loadStores } from '@/store/loadStores';

/** Imported by subpath: the packages' root modules would bundle every weight and icon set. */
const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

/**
 * Loads the fonts and the persisted state behind the splash screen. Returns null until then, and
 * throws a failure to the nearest error boundary.
 */
function useStartup(services: AppServices): AppContextValue | null {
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

interface AppProps {
  services: AppServices;
}

function AppContent({ services }: AppProps): ReactElement | null {
  const contextValue = useStartup(services);
  if (!contextValue) return null;

  return (
    <AppContext value={contextValue}>
      <AppErrorBoundary services={services}>
        <DoubleTapGuard>
          <ModalSheetHost>
            <RootNavigator />
            <ToastTimer />
          </ModalSheetHost>
        </DoubleTapGuard>
        <BackgroundTasks />
      </AppErrorBoundary>
    </AppContext>
  );
}

export function App({ services }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <AppErrorBoundary services={services}>
          <AppContent services={services} />
        </AppErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
