import { useEffect, type ReactElement } from 'react';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppContext';
import { createStylesHook } from '@/hooks/useTheme';
import type { Toast } from '@/store/toastStore';
import { radii, shadows, spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

const DURATION_MS = 4000;
const DURATION_WITH_ACTION_MS = 8000;
/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 84;

const ICONS_BY_KIND: Record<Toast['kind'], IconName> = {
  info: 'information-circle',
  success: 'checkmark-circle',
  error: 'alert-circle',
};

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_OFFSET;
  const toast = useAppStore('toast', (state) => state.toast);
  const hideToast = useAppStore('toast', (state) => state.hideToast);
  useAnnouncement(toast?.message ?? null);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  const { message, kind, action } = toast;

  return (
    <Animated.View
      entering={FadeInDown.duration(180)}
      exiting={FadeOut.duration(150)}
      style={[layoutStyles.row, styles.toast, { bottom }]}
    >
      <Icon name={ICONS_BY_KIND[kind]} color="onToast" />
      <AppText color="onToast" style={styles.message}>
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
          <AppText variant="button" color="toastAction">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.banner,
    backgroundColor: colors.toast,
    boxShadow: shadows.overMap,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: { alignItems: 'center', justifyContent: 'center' },
}));
