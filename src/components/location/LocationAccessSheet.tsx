import { useEffect, type ReactElement } from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { useServices } from '@/hooks/useAppContext';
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

function HintRow({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={layoutStyles.row}>
      <IconTile icon={icon} />
      <AppText style={layoutStyles.fill}>{text}</AppText>
    </View>
  );
}

/** Explains why the app has no usable location, and opens system settings. */
export function LocationAccessSheet({
  problem,
  onAccessChange,
  onClose,
}: LocationAccessSheetProps): ReactElement {
  const t = useTranslate();
  const { location } = useServices();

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
      <AppText variant="body" color="secondaryText">
        {t(`location.${problem}.reason`)}
      </AppText>
      <HintRow icon="settings-outline" text={t(getRemedyKey(problem))} />
      <HintRow icon="lock-closed-outline" text={t('location.privacy')} />
      <Button
        label={t('location.openSettings')}
        onPress={() => void location.openSettings(problem)}
        style={styles.button}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.xs },
});
