import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { AppContext } from '@/hooks/useAppContext';
import { ErrorScreen } from '@/screens/ErrorScreen';
import type { AppServices } from '@/services/appServices';

interface AppErrorBoundaryProps {
  services: AppServices;
  children: ReactNode;
}

/** Shows the error screen: in the user's language inside AppContext, otherwise in the device's. */
export function AppErrorBoundary({ services, children }: AppErrorBoundaryProps): ReactElement {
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
