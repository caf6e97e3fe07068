import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { PassengerType } from '@/domain/fares/types';
import type { FareExample } from '@/domain/routes/routeDetails';
import { usePassengerType } from '@/hooks/usePassengerType';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { formatFare } from '@/i18n/format';
import { spacing } from '@/theme/metrics';

const PASSENGER_TYPES: PassengerType[] = ['regular', 'discounted'];

/** Always writes the centavos, so that a column's decimal points align. */
function formatColumnFare(pesos: number): string {
  return `₱${pesos.toFixed(2)}`;
}

/** A fare for each distance and passenger type. The user's own type is emphasised. */
export function FareExampleTable({ examples }: { examples: FareExample[] }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const ownType = usePassengerType();

  function describeExample({ distanceKm, quote }: FareExample): string {
    const fares = PASSENGER_TYPES.map(
      (type) => `${t(`settings.passengerType.${type}`)}: ${formatFare(quote[type])}`,
    );
    return [`${distanceKm} km`, ...fares].join('. ');
  }

  return (
    <View>
      <View aria-hidden style={styles.row}>
        <AppText variant="badge" color="secondaryText" style={styles.distance}>
          {t('routes.distance')}
        </AppText>
        {PASSENGER_TYPES.map((type) => (
          <AppText key={type} variant="badge" color="secondaryText" style={styles[type]}>
            {t(`settings.passengerType.${type}`)}
          </AppText>
        ))}
      </View>
      {examples.map((example) => (
        <View
          key={example.distanceKm}
          accessible
          aria-label={describeExample(example)}
          style={styles.row}
        >
          <AppText variant="secondary" isTabular style={styles.distance}>
            {example.distanceKm} km
          </AppText>
          {PASSENGER_TYPES.map((type) => (
            <AppText
              key={type}
              variant={type === ownType ? 'label' : 'secondary'}
              isTabular
              style={styles[type]}
            >
              {formatColumnFare(example.quote[type])}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.outline,
  },
  distance: { flex: 3 },
  regular: { flex: 4, textAlign: 'right' },
  discounted: { flex: 5, textAlign: 'right' },
}));
