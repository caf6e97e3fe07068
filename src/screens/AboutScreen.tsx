import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CreditsSection, HowToRideSection, PrivacySection } from '@/components/about/AboutSections';
import { Illustration } from '@/components/illustrations/Illustration';
import { Wordmark } from '@/components/illustrations/Wordmark';
import { AppText } from '@/components/ui/AppText';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useServices } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { spacing } from '@/theme/metrics';

export function AboutScreen(): ReactElement {
  const t = useTranslate();
  const { appVersion } = useServices();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.section;
  return (
    <Screen background="groupedPage">
      <ScreenHeader title={t('settings.about')} hasBackButton />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View style={styles.hero}>
          <Illustration name="jeep" width={240} />
          <Wordmark size="large" />
          <AppText variant="body" isCentered>
            {t('about.tagline')}
          </AppText>
          <AppText variant="secondary" color="secondaryText">
            {t('about.version', { version: appVersion })}
          </AppText>
        </View>
        <HowToRideSection />
        <PrivacySection />
        <CreditsSection />
        <AppText variant="secondary" color="secondaryText" isCentered>
          {t('about.credits.disclaimer')}
        </AppText>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.section, paddingHorizontal: spacing.gutter },
  hero: { alignItems: 'center', gap: spacing.sm },
});
