import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  RideStepIllustration,
  type RideStepName,
} from '@/components/illustrations/RideStepIllustration';
import { AppText } from '@/components/ui/AppText';
import { createStylesHook } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { radii, spacing } from '@/theme/metrics';

import { AboutItem } from './AboutItem';
import { AboutSection } from './AboutSection';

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
