import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal, PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useContext,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useTranslate } from '@/hooks/useTranslate';
import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layoutStyles } from './layoutStyles';
import { SHEET_DEFAULTS } from './sheetParts';

const IsSheetOpenContext = createContext(false);
const SetSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(() => undefined);

/** Draws modal sheets above `children`, and hides `children` from screen readers meanwhile. */
export function ModalSheetHost({ children }: PropsWithChildren): ReactElement {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SetSheetCountContext value={setSheetCount}>
      <PortalProvider>
        <View aria-hidden={sheetCount > 0} collapsable={false} style={layoutStyles.fill}>
          <IsSheetOpenContext value={sheetCount > 0}>{children}</IsSheetOpenContext>
        </View>
      </PortalProvider>
    </SetSheetCountContext>
  );
}

export function useIsModalSheetOpen(): boolean {
  return useContext(IsSheetOpenContext);
}

/** Counts the calling component as an open sheet while it is mounted. */
function useSheetRegistration(): void {
  const setSheetCount = useContext(SetSheetCountContext);
  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);
}

interface ModalSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

/**
 * A sheet above the whole app, open while it is mounted. It renders through a portal, so its
 * children have no navigation context.
 *
 * `BottomSheetModal` (5.2.14) cannot do this: unmounted before its opening animation starts, it
 * leaves its portal on screen with no owner. It also leaves the app readable by screen readers.
 */
export function ModalSheet({ title, onClose, children }: ModalSheetProps): ReactElement {
  const t = useTranslate();
  const insets = useSafeAreaInsets();
  // The portal host renders its nodes without keys, so a sheet that replaces another would
  // otherwise reuse the closed instance.
  const sheetId = useId();
  useSheetRegistration();
  useHardwareBack(onClose);
  useAnnouncement(title);

  return (
    <Portal>
      <Animated.View key={sheetId} exiting={FadeOut.duration(150)} style={StyleSheet.absoluteFill}>
        <BottomSheet
          {...SHEET_DEFAULTS}
          backdropComponent={Backdrop}
          enablePanDownToClose
          keyboardBlurBehavior="restore"
          onClose={onClose}
          topInset={insets.top + spacing.md}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.sheetGutter }]}>
              <View style={layoutStyles.row}>
                <AppText
                  role="heading"
                  variant="title"
                  maxFontSizeMultiplier={1.3}
                  style={layoutStyles.fill}
                >
                  {title}
                </AppText>
                <IconButton
                  icon="close"
                  variant="inset"
                  accessibilityLabel={t('common.close')}
                  onPress={onClose}
                />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.sheetGutter },
});
