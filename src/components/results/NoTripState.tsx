import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/illustrations/Illustration';
import { AppText, MaxFontScaleContext } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { Endpoint, NoTripCause } from '@/domain/planner/types';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useTranslate } from '@/hooks/useTranslate';
import { describeNoTrip } from '@/i18n/describeNoTrip';
import { spacing } from '@/theme/metrics';

interface NoTripStateProps {
  cause: NoTripCause;
  /** Keeps the explanation short, so that the first feeder trip shows without scrolling. */
  hasFeederOptions: boolean;
  onOpenOptions: () => void;
  onAllowDetour: () => void;
}

interface RecoveryAction {
  icon: IconName;
  label: string;
  onPress: () => void;
}

function useRecoveryActions({
  cause,
  onOpenOptions,
  onAllowDetour,
}: NoTripStateProps): RecoveryAction[] {
  const t = useTranslate();
  const navigation = useAppNavigation();

  const reviewAction: RecoveryAction = {
    icon: 'remove-circle',
    label: t('results.noTrip.reviewAvoided'),
    onPress: onOpenOptions,
  };
  const detourAction: RecoveryAction = {
    icon: 'sync',
    label: t('results.noTrip.showLongWayRound'),
    onPress: onAllowDetour,
  };

  function createMoveAction(target: Endpoint): RecoveryAction {
    const onPress = (): void => navigation.navigate('MapPick', { target });
    return { icon: 'location', label: t(`results.noTrip.movePin.${target}`), onPress };
  }

  switch (cause.kind) {
    case 'tooFarFromRoute':
      return cause.distantEndpoints.map(({ endpoint }) => createMoveAction(endpoint));
    case 'noConnection':
    case 'noMappedPath':
      return [createMoveAction('from'), createMoveAction('to')];
    case 'avoidedRoutes':
      return cause.hasDetour ? [reviewAction, detourAction] : [reviewAction];
    case 'detourOnly':
      return [detourAction];
  }
}

/** Names why the search found no jeepney trip, and offers the actions that resolve it. */
export function NoTripState(props: NoTripStateProps): ReactElement {
  const t = useTranslate();
  const isCompact = useIsCompactLayout();
  const actions = useRecoveryActions(props);
  const message = describeNoTrip(t, props.cause);

  if (props.hasFeederOptions) {
    return (
      <MaxFontScaleContext value={1.3}>
        <View style={styles.container}>
          <AppText variant="secondary" color="secondaryText">
            {message}
          </AppText>
          <View style={styles.links}>
            {actions.map((action) => (
              <Button
                key={action.label}
                isCompact
                variant="plain"
                style={styles.link}
                {...action}
              />
            ))}
          </View>
          <AppText role="heading" variant="header" style={styles.feederTitle}>
            {t('results.noTrip.feederTitle')}
          </AppText>
        </View>
      </MaxFontScaleContext>
    );
  }
  return (
    <View style={[styles.container, styles.spaced]}>
      <View style={[layoutStyles.row, styles.explanation]}>
        {!isCompact && <Illustration name="noTrip" width={136} />}
        <AppText variant="body" color="secondaryText" style={layoutStyles.fill}>
          {message}
        </AppText>
      </View>
      {actions.map((action) => (
        <Button
          key={action.label}
          variant={actions.length > 1 ? 'tinted' : 'primary'}
          {...action}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.gutter },
  spaced: { gap: spacing.sm },
  explanation: { gap: spacing.gutter, paddingVertical: spacing.sm },
  links: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.gutter },
  link: { maxWidth: '100%', paddingHorizontal: 0 },
  feederTitle: { marginBottom: spacing.sm },
});
