import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { radii, spacing } from '@/theme/metrics';

import type { TabName } from './types';

const CONTENT_HEIGHT = 62;

const TABS = {
  PlanTab: { icon: 'navigate', labelKey: 'common.tabs.plan' },
  RoutesTab: { icon: 'bus', labelKey: 'common.tabs.routes' },
  SavedTab: { icon: 'bookmark', labelKey: 'common.tabs.saved' },
  SettingsTab: { icon: 'settings', labelKey: 'common.tabs.settings' },
} as const;

export function useTabBarHeight(): number {
  return CONTENT_HEIGHT + useSafeAreaInsets().bottom;
}

/** Overlays the stacks, so that hiding it on a nested screen resizes nothing. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const t = useTranslate();
  const styles = useStyles();
  const height = useTabBarHeight();

  const isNestedScreen = (state.routes[state.index].state?.index ?? 0) > 0;
  if (isNestedScreen) return null;

  return (
    <View role="tablist" style={[styles.bar, { height, paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name as TabName];
        const isActive = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isActive}
            accessibilityLabel={t(labelKey)}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <View collapsable={false} style={[styles.pill, isActive && styles.activePill]}>
              <Icon
                name={isActive ? icon : `${icon}-outline`}
                size={20}
                color={isActive ? 'onAccent' : 'secondaryText'}
              />
            </View>
            <AppText
              variant="badge"
              color={isActive ? 'text' : 'secondaryText'}
              maxFontSizeMultiplier={1.3}
              numberOfLines={1}
            >
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  pill: { paddingHorizontal: 18, paddingVertical: 5, borderRadius: radii.pill },
  activePill: { backgroundColor: colors.accent },
}));
