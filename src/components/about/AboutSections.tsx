import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  RideStepIllustration,
  type RideStepName,
} from '@/components/illustrations/RideStepIllustration';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { IconTile } from '@/components/ui/IconTile';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { useAppStore } from '@/hooks/useAppContext';
import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { radii, spacing } from '@/theme/metrics';

interface AboutSectionProps {
  title: string;
  children: ReactNode;
}

function AboutSection({ title, children }: AboutSectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <AppText role="heading" variant="title" maxFontSizeMultiplier={1.4}>
        {title}
      </AppText>
      <Card style={styles.card}>{children}</Card>
    </View>
  );
}

interface AboutItemProps {
  illustration: ReactNode;
  title: string;
  text: string;
  children?: ReactNode;
}

function AboutItem({ illustration, title, text, children }: AboutItemProps): ReactElement {
  const isSideBySide = !useIsCompactLayout();
  return (
    <View accessible style={[styles.item, isSideBySide && styles.sideBySide]}>
      {illustration}
      <View style={[styles.texts, isSideBySide && layoutStyles.fill]}>
        <AppText variant="header">{title}</AppText>
        <AppText variant="body" color="secondaryText">
          {text}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const STEPS: RideStepName[] = ['read', 'hail', 'pay', 'alight'];

/** Riders say these in Hiligaynon, whatever the app's language. */
const PHRASES_BY_STEP = { hail: 'Makadto ko sa…', pay: 'Bayad, palihog', alight: 'Lugar lang!' };

function PhraseBubble({ step }: { step: keyof typeof PHRASES_BY_STEP }): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  return (
    <View style={styles.bubble}>
      <AppText variant="button" color="accent">
        {PHRASES_BY_STEP[step]}
      </AppText>
      <AppText variant="secondary">{t(`howToRide.${step}.meaning`)}</AppText>
    </View>
  );
}

export function HowToRideSection(): ReactElement {
  const t = useTranslate();
  return (
    <AboutSection title={t('howToRide.title')}>
      {STEPS.map((step, index) => (
        <AboutItem
          key={step}
          illustration={<RideStepIllustration step={step} />}
          title={`${index + 1}. ${t(`howToRide.${step}.title`)}`}
          text={t(`howToRide.${step}.text`)}
        >
          {step !== 'read' && <PhraseBubble step={step} />}
        </AboutItem>
      ))}
    </AboutSection>
  );
}

const TOPICS = [
  { name: 'account', icon: 'eye-off' },
  { name: 'device', icon: 'lock-closed' },
  { name: 'updates', icon: 'cloud-download' },
  { name: 'tiles', icon: 'map' },
] as const;

export function PrivacySection(): ReactElement {
  const t = useTranslate();
  return (
    <AboutSection title={t('privacy.title')}>
      {TOPICS.map(({ name, icon }) => (
        <AboutItem
          key={name}
          illustration={<IconTile icon={icon} tone="accent" />}
          title={t(`privacy.${name}.title`)}
          text={t(`privacy.${name}.text`)}
        />
      ))}
    </AboutSection>
  );
}

const CREDITS = [
  { subject: 'routes', source: 'SafeTravelPH' },
  { subject: 'streets', source: '© OpenStreetMap contributors' },
  { subject: 'barangays', source: 'NAMRIA, PSA' },
  { subject: 'fares', source: 'LTFRB' },
  { subject: 'tiles', source: '© Mapbox' },
] as const;

export function CreditsSection(): ReactElement {
  const t = useTranslate();
  // The licence notice is part of the dataset, so an update can credit a new source.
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

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  card: { gap: spacing.sheetGutter, padding: spacing.gutter },
  item: { gap: spacing.md },
  sideBySide: { flexDirection: 'row' },
  texts: { gap: spacing.xxs },
  credits: { gap: spacing.md },
});

const useStyles = createStylesHook((colors) => ({
  bubble: {
    alignSelf: 'flex-start',
    marginTop: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    borderTopLeftRadius: spacing.xxs,
    backgroundColor: colors.accentTint,
  },
}));
