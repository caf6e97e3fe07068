import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { DataCard } from '@/components/settings/DataCard';
import { PreferencesCard } from '@/components/settings/PreferencesCard';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTranslate } from '@/hooks/useTranslate';
import { spacing } from '@/theme/metrics';

export function SettingsScreen(): ReactElement {
  const t = useTranslate();
  const navigation = useAppNavigation();
  return (
    <Screen background="groupedPage">
      <ScreenHeader title={t('common.tabs.settings')} />
      <ScrollView contentContainerStyle={styles.content}>
        <PreferencesCard />
        <DataCard />
        <Card>
          <ListRow
            leading={<IconTile icon="information-circle" />}
            title={t('settings.about')}
            subtitle={t('settings.aboutHint')}
            trailing={<Icon name="chevron-forward" color="secondaryText" />}
            onPress={() => navigation.navigate('About')}
          />
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.gutter, paddingTop: spacing.xs },
});
