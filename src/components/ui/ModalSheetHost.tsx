import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

import { layoutStyles } from './layoutStyles';

const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** Draws modal sheets above `children`, and hides `children` from screen readers meanwhile. */
export function ModalSheetHost({ children }: PropsWithChildren): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <PortalProvider>
        <View aria-hidden={sheetCount > 0} collapsable={false} style={layoutStyles.fill}>
          {children}
        </View>
      </PortalProvider>
    </SetSheetCountContext>
  );
}

/** Counts the calling component as an open sheet while it is mounted. */
export function useSheetRegistration(): void {
  const setSheetCount = useContext(SetSheetCountContext);
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}
