import type { NavigatorScreenParams } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';

import type { PlaceTarget } from '@/store/placeSelectionStore';

/** The screens of all four stacks. Each tab registers its own subset. */
export type StackParamList = {
  Plan: undefined;
  PlaceSearch: { target: PlaceTarget; query?: string };
  MapPick: { target: PlaceTarget };
  Results: undefined;
  TripDetail: undefined;
  Guidance: undefined;
  Routes: undefined;
  RouteDetail: { routeId: string };
  Saved: undefined;
  Settings: undefined;
  About: undefined;
};

export type TabName = 'PlanTab' | 'RoutesTab' | 'SavedTab' | 'SettingsTab';

export type TabParamList = Record<TabName, NavigatorScreenParams<StackParamList> | undefined>;

export type AppNavigation = StackNavigationProp<StackParamList & TabParamList>;

export type ScreenProps<Name extends keyof StackParamList> = StackScreenProps<StackParamList, Name>;
