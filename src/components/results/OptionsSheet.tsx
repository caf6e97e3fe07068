import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RidePreferenceControl } from '@/components/settings/RidePreferenceControl';
import { RouteLabel } from '@/components/trip/RouteLabel';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { Notice } from '@/components/ui/Notice';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { formatRouteName } from '@/i18n/format';
import { spacing } from '@/theme/metrics';

/** Edits the search preferences. Results plans again on each change. */
export function OptionsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const t = useTranslate();
  const routes = useAppStore('dataset', (state) => state.dataset.routes);
  const avoidedRouteIds = useAppStore('preferences', (state) => state.avoidedRouteIds);
  const setRouteAvoided = useAppStore('preferences', (state) => state.setRouteAvoided);
  const avoidedRoutes = routes.filter((route) => avoidedRouteIds.includes(route.id));

  return (
    <ModalSheet title={t('results.options.title')} onClose={onClose}>
      <AppText role="heading" variant="label" color="secondaryText">
        {t('common.ridePreference.title')}
      </AppText>
      <RidePreferenceControl />
      <AppText role="heading" variant="label" color="secondaryText" style={styles.secondHeading}>
        {t('results.options.avoidedRoutes')}
      </AppText>
      {avoidedRoutes.length === 0 && (
        <Notice
          icon="checkmark-circle-outline"
          title={t('results.options.noneAvoided')}
          message={t('results.options.noneAvoidedHint')}
        />
      )}
      {avoidedRoutes.map((route) => (
        <View key={route.id} style={layoutStyles.row}>
          <View accessible style={layoutStyles.fill}>
            <RouteLabel route={route} />
          </View>
          <Button
            isCompact
            variant="neutral"
            label={t('results.options.remove')}
            accessibilityLabel={t('results.options.removeRoute', { route: formatRouteName(route) })}
            onPress={() => setRouteAvoided(route.id, false)}
          />
        </View>
      ))}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ secondHeading: { marginTop: spacing.xs } });
