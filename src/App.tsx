import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AppErrorBoundary } from '@/AppErrorBoundary';
import { BackgroundTasks } from '@/components/BackgroundTasks';
import { ModalSheetHost } from '@/components/ui/ModalSheetHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { AppContext } from '@/hooks/useAppContext';
import { useStartup } from '@/hooks/useStartup';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { AppServices } from '@/services/appServices';

interface AppProps {
  services: AppServices;
}

function AppContent({ services }: AppProps): ReactElement | null {
  const contextValue = useStartup(services);
  if (!contextValue) return null;

  return (
    <AppContext value={contextValue}>
      <AppErrorBoundary services={services}>
        <ModalSheetHost>
          <RootNavigator />
        </ModalSheetHost>
        <ToastHost />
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
