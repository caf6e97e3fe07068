import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { layoutStyles } from '@/components/ui/layoutStyles';
import type { RouteLine } from '@/domain/dataset/types';
import { listItinerary } from '@/domain/routes/routeDetails';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { formatDistance } from '@/i18n/format';
import { radii, spacing } from '@/theme/metrics';

const TERMINAL_SIZE = 18;

/** The terminals and streets in driving order, along a bar in the route's colour. */
export function RouteItinerary({ route }: { route: RouteLine }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const items = listItinerary(route);
  const barColor = { backgroundColor: route.color };

  return (
    <View role="list">
      {items.map((item, index) => (
        <View key={index} accessible role="listitem" style={styles.row}>
          <View style={styles.rail}>
            <View style={[styles.bar, index > 0 && barColor]} />
            <View style={[styles.bar, index < items.length - 1 && barColor]} />
            <View style={[styles.marker, styles[item.kind], { borderColor: route.color }]} />
          </View>
          <View style={[layoutStyles.row, styles.texts]}>
            <AppText
              variant={item.kind === 'terminal' ? 'button' : 'body'}
              color={item.name ? 'text' : 'secondaryText'}
              style={layoutStyles.fill}
            >
              {item.name ?? t('routes.unnamedRoad')}
            </AppText>
            {item.kind === 'street' && (
              <AppText variant="secondary" color="secondaryText" isTabular>
                {formatDistance(item.distanceM)}
              </AppText>
            )}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: spacing.md },
  rail: { width: TERMINAL_SIZE, alignItems: 'center', justifyContent: 'center' },
  bar: { flex: 1, width: 8 },
  marker: { position: 'absolute', borderRadius: radii.pill, backgroundColor: colors.card },
  terminal: { width: TERMINAL_SIZE, height: TERMINAL_SIZE, borderWidth: 4 },
  street: { width: 4, height: 4 },
  texts: { flex: 1, paddingVertical: spacing.xs },
}));
