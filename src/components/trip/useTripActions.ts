import type { RouteLine } from '@/domain/dataset/types';
import type { TripOption } from '@/domain/planner/types';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { usePassengerType } from '@/hooks/usePassengerType';
import { useTranslate } from '@/hooks/useTranslate';
import { describeTripForSharing } from '@/i18n/describeTrip';
import { formatRouteName } from '@/i18n/format';

interface TripActions {
  startTrip: () => void;
  shareTrip: () => void;
  avoidRoute: (route: RouteLine) => void;
}

/** The actions of Trip detail. */
export function useTripActions(option: TripOption): TripActions {
  const t = useTranslate();
  const navigation = useAppNavigation();
  const passengerType = usePassengerType();
  const { shareText } = useServices();
  const showToast = useAppStore('toast', (state) => state.showToast);
  const startGuidance = useAppStore('guidance', (state) => state.startGuidance);
  const setRouteAvoided = useAppStore('preferences', (state) => state.setRouteAvoided);

  return {
    startTrip() {
      startGuidance(option);
      navigation.navigate('Guidance');
    },
    shareTrip() {
      shareText(describeTripForSharing(t, option, passengerType)).catch(() =>
        showToast({ kind: 'error', message: t('trip.shareFailed') }),
      );
    },
    avoidRoute(route) {
      navigation.goBack();
      setRouteAvoided(route.id, true);
      showToast({
        kind: 'info',
        message: t('trip.routeAvoided', { route: formatRouteName(route) }),
        action: { label: t('common.undo'), onPress: () => setRouteAvoided(route.id, false) },
      });
    },
  };
}
