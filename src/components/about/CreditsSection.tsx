import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Divider } from '@/components/ui/Divider';
import { useAppStore } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { spacing } from '@/theme/metrics';

import { AboutSection } from './AboutSection';

const CREDITS = [
  { subject: 'routes', source: 'SafeTravelPH' },
  { subject: 'streets', source: '© OpenStreetMap contributors' },
  { subject: 'barangays', source: 'NAMRIA, PSA' },
  { subject: 'fares', source: 'LTFRB' },
  { subject: 'tiles', source: '© Mapbox' },
] as const;

export function CreditsSection(): ReactElement {
  const t = useTranslate();
  // The licence notice travels with the dataset, so an update can credit a new source.
  const attribution = useAppStore('dataset', (state) => state.dataset.attribution);
  return (
    <AboutSection title={t('about.credits.title')}>
      <View style={styles.credits}>
        {CREDITS.map(({ subject, source }) => (
          <View key={subject} accessible>
            <AppText variant="secondary" color="secondaryText">
              {t(`about.credits.${subject}`)}
            </AppText>
            <AppText>{source}</AppText>
          </View>
        ))}
        <Divider />
        <AppText variant="secondary" color="secondaryText">
          {attribution}
        </AppText>
      </View>
    </AboutSection>
  );
}

const styles = StyleSheet.create({ credits: { gap: spacing.md } });
