import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { RouteLine } from '@/domain/dataset/types';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { formatSignboard } from '@/i18n/format';
import { radii, spacing } from '@/theme/metrics';

import { RouteChip } from './RouteChip';

interface RouteLabelProps {
  route: RouteLine;
  /** Adds a snowflake when the route has modernised vehicles. */
  showsAircon?: boolean;
}

/** A route's code and signboard as one plate. */
export function RouteLabel({ route, showsAircon = false }: RouteLabelProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.label}>
      <RouteChip route={route} style={styles.code} />
      <View style={styles.signboard}>
        <AppText variant="signboard" color="onSignboard" style={styles.lettering}>
          {formatSignboard(route)}
        </AppText>
        {showsAircon && route.vehicleKinds.includes('modern') && (
          <Icon name="snow" size={13} color="airconOnSignboard" />
        )}
      </View>
    </View>
  );
}

/** A route in a list of jeeps to take, with a warning if it may not run. */
export function OfferedRoute(props: RouteLabelProps): ReactElement {
  const t = useTranslate();
  return (
    <View accessible style={[layoutStyles.wrappingRow, layoutStyles.shrink]}>
      <RouteLabel {...props} />
      {props.route.isUnconfirmed && <Badge tone="warning" label={t('trip.unconfirmedRoute')} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  label: { flexDirection: 'row', flexShrink: 1, maxWidth: '100%' },
  code: { borderTopRightRadius: 0, borderBottomRightRadius: 0 },
  signboard: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderWidth: 1,
    borderLeftWidth: 0,
    borderColor: colors.signboardBorder,
    borderTopRightRadius: radii.chip,
    borderBottomRightRadius: radii.chip,
    backgroundColor: colors.signboard,
  },
  lettering: { flexShrink: 1, textTransform: 'uppercase' },
}));
