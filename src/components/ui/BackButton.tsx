import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useTranslate } from '@/hooks/useTranslate';

import { IconButton } from './IconButton';

export function BackButton({ variant }: { variant?: 'plain' | 'floating' }): ReactElement {
  const t = useTranslate();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      accessibilityLabel={t('common.back')}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}
