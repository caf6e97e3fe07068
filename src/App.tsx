import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ModalSheetHost } from '@/components/ui/ModalSheet';
import { ToastTimer } from '@/components/ui/Toast';
import { DoubleTapGuard } from '@/components/ui/Touchable';
import { AppContext, useAppStore, type AppContextValue } from '@/hooks/useAppContext';
import { useIsInForeground } from '@/hooks/useIsInForeground';
import { useIsOnline } from '@/hooks/useIsOnline';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ErrorScreen } from '@/screens/ErrorScreen';
import type { AppServices } from '@/services/appServices';
import { loadStores } from '@/store/loadStores';

interface AppErrorBoundaryProps {
  services: AppServices;
  children: ReactNode;
}

/** Shows the error screen: in the user's language inside AppContext, otherwise in the device's. */
function AppErrorBoundary({ services, children }: AppErrorBoundaryProps): ReactElement {
  const preferences = useContext(AppContext)?.stores.preferences;

  function renderErrorScreen(): ReactElement {
    const language = preferences?.getState().language ?? services.deviceLanguage;
    return <ErrorScreen language={language} onRestart={() => void services.restartApp()} />;
  }

  return (
    <ErrorBoundary fallbackRender={renderErrorScreen} onError={() => hideSplashScreen()}>
      {children}
    </ErrorBoundary>
  );
}

/**
 * Builds the indexes after the first frame, then checks for updates, if due, at launch, on return
 * to the foreground and on reconnection. Throws a loading failure to the nearest error boundary.
 */
function BackgroundTasks(): null {
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();
  const runTasks = useAppStore('update', (state) =>
    isInForeground && isOnline ? state.checkForUpdatesIfDue : state.finishLoading,
  );
  const [loadingError, setLoadingError] = useState<Error | null>(null);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => {
      runTasks().catch((cause: unknown) =>
        setLoadingError(new Error('Building the indexes failed.', { cause })),
      );
    });
    return () => cancelAnimationFrame(frameId);
  }, [runTasks]);

  if (loadingError) throw loadingError;
  return null;
}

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
