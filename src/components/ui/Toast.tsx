import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppContext';
import { createStylesHook } from '@/hooks/useTheme';
import type { Toast } from '@/store/toastStore';
import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { useIsModalSheetOpen } from './ModalSheet';
import { Touchable } from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;

const ICONS_BY_KIND: Record<Toast['kind'], IconName> = {
  info: 'information-circle',
  success: 'checkmark-circle',
  error: 'alert-circle',
};

/** Announces each toast and hides it after a timeout. A toast behind a modal sheet waits. */
export function ToastTimer(): null {
  const toast = useAppStore('toast', (state) => state.toast);
  const hideToast = useAppStore('toast', (state) => state.hideToast);
  const isCovered = useIsModalSheetOpen();
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (!toast || isCovered) return;
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, isCovered, hideToast]);

  return null;
}

function ToastBar({ toast, bottomInset }: { toast: Toast; bottomInset: number }): ReactElement {
  const { message, kind, action } = toast;
  const styles = useStyles();
  const hideToast = useAppStore('toast', (state) => state.hideToast);
  return (
    <Animated.View
      entering={FadeIn.duration(180)}
      style={[layoutStyles.row, styles.bar, { paddingBottom: bottomInset }]}
    >
      <Icon name={ICONS_BY_KIND[kind]} color="onToast" />
      <AppText color="onToast" maxFontSizeMultiplier={1.3} style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
          style={styles.action}
        >
          <AppText variant="button" color="toastAction" maxFontSizeMultiplier={1.3}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

interface ToastLayoutProps {
  /** The tab bar already clears the bottom inset. */
  isAboveTabBar: boolean;
  children: ReactNode;
}

/** Shows the toast below a screen, which shrinks to make room, so that no control is covered. */
export function ToastLayout({ isAboveTabBar, children }: ToastLayoutProps): ReactElement {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const toast = useAppStore('toast', (state) => (isFocused ? state.toast : null));
  const insets = useSafeAreaInsets();
  const insetsAboveToast = useMemo(() => ({ ...insets, bottom: 0 }), [insets]);
  return (
    <>
      <SafeAreaInsetsContext value={toast ? insetsAboveToast : insets}>
        <View style={styles.screen}>{children}</View>
      </SafeAreaInsetsContext>
      {toast && <ToastBar toast={toast} bottomInset={isAboveTabBar ? 0 : insets.bottom} />}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, overflow: 'hidden' },
  bar: { paddingHorizontal: spacing.gutter, backgroundColor: colors.toast },
  message: { flex: 1, paddingVertical: 14 },
  action: { alignItems: 'center', justifyContent: 'center' },
}));
