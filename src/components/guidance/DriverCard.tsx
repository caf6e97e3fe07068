import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Hint } from '@/components/ui/Hint';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { Screen } from '@/components/ui/Screen';
import type { Waypoint } from '@/domain/planner/types';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { describeWaypoint } from '@/i18n/describeWaypoint';
import { translators } from '@/i18n/translate';
import { radii, spacing } from '@/theme/metrics';

import { useIsCondensed } from './ActionHeader';

const translateForDriver = translators.hil;

interface DriverCardProps {
  dropOff: Waypoint;
  /** A tricycle is hired to a place, whereas a jeep or a shuttle is asked to stop there. */
  isHired: boolean;
  /** Repeats the alert of the step card, which this card covers. */
  isDropOffNear: boolean;
  onClose: () => void;
}

/** Fills the screen with a request in Hiligaynon, for the rider to hold up to the driver. */
export function DriverCard({
  dropOff,
  isHired,
  isDropOffNear,
  onClose,
}: DriverCardProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const isCondensed = useIsCondensed();
  const marginBottom = useSafeAreaInsets().bottom + spacing.md;
  const { title: name, detail } = describeWaypoint(translateForDriver, dropOff);
  const requestKey = isHired ? 'guidance.driver.hireRequest' : 'guidance.driver.request';
  const closingKey = isHired ? 'guidance.driver.fareQuestion' : 'guidance.driver.thanks';
  const translation = `${t(requestKey)}: ${describeWaypoint(t, dropOff).title}. ${t(closingKey)}`;
  useHardwareBack(onClose);

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen>
        {isDropOffNear && (
          <View role="alert" style={[layoutStyles.row, styles.alert]}>
            <Icon name="megaphone" size={28} color="onAccent" />
            <AppText
              variant={isCondensed ? 'button' : 'title'}
              color="onAccent"
              maxFontSizeMultiplier={1.1}
              style={layoutStyles.fill}
            >
              {t('guidance.getReady')}
            </AppText>
          </View>
        )}
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <View accessible style={styles.request}>
            <AppText variant="hero" isCentered maxFontSizeMultiplier={1.2}>
              {translateForDriver(requestKey)}
            </AppText>
            <View style={styles.plate}>
              <View style={styles.pinstripe}>
                <AppText
                  variant={isCondensed ? 'hero' : 'placard'}
                  color="onSignboard"
                  isCentered
                  maxFontSizeMultiplier={1}
                >
                  {name}
                </AppText>
                {detail !== null && (
                  <AppText
                    variant="header"
                    color="onSignboard"
                    isCentered
                    maxFontSizeMultiplier={1.2}
                  >
                    {detail}
                  </AppText>
                )}
              </View>
            </View>
            <AppText
              variant={isCondensed ? 'header' : 'title'}
              isCentered
              maxFontSizeMultiplier={1.2}
            >
              {translateForDriver(closingKey)}
            </AppText>
          </View>
          {t !== translateForDriver && (
            <Hint icon="language" text={t('guidance.driver.meaning', { text: translation })} />
          )}
        </ScrollView>
        <Button
          variant="neutral"
          label={t('common.close')}
          onPress={onClose}
          style={[styles.closeButton, { marginBottom }]}
        />
      </Screen>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flexGrow: 1, gap: spacing.section, padding: spacing.gutter },
  request: { flexGrow: 1, justifyContent: 'center', gap: spacing.sheetGutter },
  plate: {
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.signboardBorder,
    borderRadius: radii.banner,
    backgroundColor: colors.signboard,
  },
  pinstripe: {
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.section,
    borderWidth: 2,
    borderColor: colors.brand,
    borderRadius: radii.tile,
  },
  alert: {
    marginTop: spacing.xs,
    marginHorizontal: spacing.md,
    padding: spacing.gutter,
    borderRadius: radii.banner,
    backgroundColor: colors.accent,
  },
  closeButton: { marginTop: spacing.xs, marginHorizontal: spacing.gutter },
}));
