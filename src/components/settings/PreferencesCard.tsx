import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { LANGUAGE_NAMES, LANGUAGES } from '@/i18n/language';
import { spacing } from '@/theme/metrics';

import { RidePreferenceControl } from './RidePreferenceControl';

const LANGUAGE_SEGMENTS = LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

interface PreferenceFieldProps {
  title: string;
  hint?: string;
  children: ReactNode;
}

function PreferenceField({ title, hint, children }: PreferenceFieldProps): ReactElement {
  return (
    <View style={styles.field}>
      <View>
        <AppText role="heading">{title}</AppText>
        {hint ? (
          <AppText variant="secondary" color="secondaryText">
            {hint}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

export function PreferencesCard(): ReactElement {
  const t = useTranslate();
  const preferences = useAppStore('preferences', (state) => state);

  return (
    <Card style={styles.card}>
      <PreferenceField
        title={t('common.ridePreference.title')}
        hint={t(`settings.rideHints.${preferences.ridePreference}`)}
      >
        <RidePreferenceControl />
      </PreferenceField>
      <Divider inset={spacing.gutter} />
      <PreferenceField
        title={t('settings.passengerType.title')}
        hint={t('settings.passengerType.hint')}
      >
        <SegmentedControl
          accessibilityLabel={t('settings.passengerType.title')}
          segments={[
            { value: 'regular', label: t('settings.passengerType.regular') },
            { value: 'discounted', label: t('settings.passengerType.discounted') },
          ]}
          selectedValue={preferences.passengerType}
          onChange={preferences.setPassengerType}
        />
      </PreferenceField>
      <Divider inset={spacing.gutter} />
      <PreferenceField title={t('settings.language')}>
        <SegmentedControl
          accessibilityLabel={t('settings.language')}
          segments={LANGUAGE_SEGMENTS}
          selectedValue={preferences.language}
          onChange={preferences.setLanguage}
        />
      </PreferenceField>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs },
  field: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.md },
});
