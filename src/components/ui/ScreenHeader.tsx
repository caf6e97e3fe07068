import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { layoutStyles } from './layoutStyles';

interface ScreenHeaderProps {
  title: string;
  /** A nested screen has a back button and a small title; a tab's first screen, a large title. */
  hasBackButton?: boolean;
  action?: ReactNode;
}

export function ScreenHeader({ title, hasBackButton, action }: ScreenHeaderProps): ReactElement {
  return (
    <View style={[styles.header, hasBackButton && styles.nestedHeader]}>
      {hasBackButton && <BackButton />}
      <AppText
        role="heading"
        variant={hasBackButton ? 'header' : 'hero'}
        maxFontSizeMultiplier={1.4}
        style={layoutStyles.fill}
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    minHeight: 60,
    paddingHorizontal: spacing.gutter,
  },
  nestedHeader: { minHeight: 52, paddingLeft: spacing.xxs },
});
