import { useEffect, type ReactElement } from 'react';
import { AppState, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { Illustration } from '@/components/illustrations/Illustration';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { useServices } from '@/hooks/useAppContext';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { useTranslate } from '@/hooks/useTranslate';
import type { MessageKey } from '@/i18n/translate';
import type { AccessProblem } from '@/services/location/types';
import { spacing } from '@/theme/metrics';

interface LocationAccessSheetProps {
  problem: AccessProblem;
  /** Called when the user returns from system settings and `problem` no longer applies. */
  onAccessChange?: () => void;
  onClose: () => void;
}

function getRemedyKey(problem: AccessProblem): MessageKey {
  return problem === 'servicesOff' && Platform.OS === 'ios'
    ? 'location.servicesOff.iosRemedy'
    : `location.${problem}.remedy`;
}

/** Explains why the app has no usable location, and opens system settings. */
export function LocationAccessSheet({
  problem,
  onAccessChange,
  onClose,
}: LocationAccessSheetProps): ReactElement {
  const t = useTranslate();
  const { location } = useServices();
  const isCompact = useIsCompactLayout();

  // A search field's keyboard would cover the sheet.
  useEffect(() => Keyboard.dismiss(), []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      void location.getAccess().then((access) => {
        if (access !== problem) onAccessChange?.();
      });
    });
    return () => subscription.remove();
  }, [location, problem, onAccessChange]);

  return (
    <ModalSheet title={t(`location.${problem}.title`)} onClose={onClose}>
      {!isCompact && (
        <View style={styles.illustration}>
          <Illustration name="location" width={160} />
        </View>
      )}
      <AppText variant="body" color="secondaryText">
        {t(`location.${problem}.reason`)}
      </AppText>
      <View style={[layoutStyles.row, styles.remedy]}>
        <IconTile icon="settings-outline" tone="accent" />
        <AppText style={layoutStyles.fill}>{t(getRemedyKey(problem))}</AppText>
      </View>
      <Button
        label={t('location.openSettings')}
        onPress={() => void location.openSettings(problem)}
      />
      <AppText variant="secondary" color="secondaryText" isCentered>
        {t('location.privacy')}
      </AppText>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
  remedy: { marginBottom: spacing.sm },
});
