import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Illustration } from '@/components/illustrations/Illustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import type { Language } from '@/i18n/language';
import { translators } from '@/i18n/translate';
import { spacing } from '@/theme/metrics';

interface ErrorScreenProps {
  language: Language;
  onRestart: () => void;
}

/** Uses no store, because it also reports a failure to load the stores. */
export function ErrorScreen({ language, onRestart }: ErrorScreenProps): ReactElement {
  const t = translators[language];
  const marginBottom = useSafeAreaInsets().bottom;
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<Illustration name="error" width={240} />}
          title={t('about.error.title')}
          message={t('about.error.message')}
        />
      </ScrollView>
      <View style={[styles.footer, { marginBottom }]}>
        <Button label={t('about.error.restart')} onPress={onRestart} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  footer: { padding: spacing.gutter },
});
