import { createStackNavigator, type StackNavigationOptions } from '@react-navigation/stack';
import type { ReactElement, ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ToastLayout } from '@/components/ui/Toast';
import { AboutScreen } from '@/screens/AboutScreen';
import { GuidanceScreen } from '@/screens/GuidanceScreen';
import { MapPickScreen } from '@/screens/MapPickScreen';
import { PlaceSearchScreen } from '@/screens/PlaceSearchScreen';
import { PlanScreen } from '@/screens/PlanScreen';
import { ResultsScreen } from '@/screens/ResultsScreen';
import { RouteDetailScreen } from '@/screens/RouteDetailScreen';
import { RoutesScreen } from '@/screens/RoutesScreen';
import { SavedScreen } from '@/screens/SavedScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TripDetailScreen } from '@/screens/TripDetailScreen';

import { useTabBarHeight } from './TabBar';
import type { StackParamList } from './types';

const Stack = createStackNavigator<StackParamList>();

interface TabStackProps {
  firstScreenName: keyof StackParamList;
  children: ReactNode;
}

function TabStack({ firstScreenName, children }: TabStackProps): ReactElement {
  const tabBarHeight = useTabBarHeight();
  const motionOptions: StackNavigationOptions = useReducedMotion() ? { animation: 'none' } : {};
  return (
    <Stack.Navigator
      initialRouteName={firstScreenName}
      screenLayout={({ route, children: screen }) => (
        <ToastLayout isAboveTabBar={route.name === firstScreenName}>{screen}</ToastLayout>
      )}
      screenOptions={({ route }) => ({
        ...motionOptions,
        headerShown: false,
        cardStyle: { flex: 1, paddingBottom: route.name === firstScreenName ? tabBarHeight : 0 },
      })}
    >
      {children}
    </Stack.Navigator>
  );
}

const placePickerScreens = (
  <Stack.Group>
    <Stack.Screen name="PlaceSearch" component={PlaceSearchScreen} />
    <Stack.Screen name="MapPick" component={MapPickScreen} />
  </Stack.Group>
);

export function PlanStack(): ReactElement {
  return (
    <TabStack firstScreenName="Plan">
      <Stack.Screen name="Plan" component={PlanScreen} />
      {placePickerScreens}
      <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
      <Stack.Screen name="Results" component={ResultsScreen} />
      <Stack.Screen name="TripDetail" component={TripDetailScreen} />
      <Stack.Screen
        name="Guidance"
        component={GuidanceScreen}
        options={{ gestureEnabled: false }}
      />
    </TabStack>
  );
}

export function RoutesStack(): ReactElement {
  return (
    <TabStack firstScreenName="Routes">
      <Stack.Screen name="Routes" component={RoutesScreen} />
      <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
    </TabStack>
  );
}

export function SavedStack(): ReactElement {
  return (
    <TabStack firstScreenName="Saved">
      <Stack.Screen name="Saved" component={SavedScreen} />
      {placePickerScreens}
    </TabStack>
  );
}

export function SettingsStack(): ReactElement {
  return (
    <TabStack firstScreenName="Settings">
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </TabStack>
  );
}
