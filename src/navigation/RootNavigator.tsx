import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useScheme } from '@/hooks/useTheme';
import { colorsByScheme, type Colors } from '@/theme/colors';

import { PlanStack, RoutesStack, SavedStack, SettingsStack } from './stacks';
import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tabs = createBottomTabNavigator<TabParamList>();

function createNavigationTheme(baseTheme: Theme, colors: Colors): Theme {
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
}

const THEMES_BY_SCHEME = {
  light: createNavigationTheme(DefaultTheme, colorsByScheme.light),
  dark: createNavigationTheme(DarkTheme, colorsByScheme.dark),
};

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer theme={THEMES_BY_SCHEME[useScheme()]}>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="PlanTab" component={PlanStack} />
        <Tabs.Screen name="RoutesTab" component={RoutesStack} />
        <Tabs.Screen name="SavedTab" component={SavedStack} />
        <Tabs.Screen name="SettingsTab" component={SettingsStack} />
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
