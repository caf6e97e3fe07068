import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '@/hooks/useIsCompactLayout';
import { spacing } from '@/theme/metrics';

import { AppText } from './AppText';
import { layoutStyles } from './layoutStyles';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Decoration inside the row's touch target, such as a chevron. */
  trailing?: ReactNode;
  /** Controls beside the row's touch target, which a screen reader focuses separately. */
  actions?: ReactNode;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  actions,
  onPress,
}: ListRowProps): ReactElement {
  const isCompact = useIsCompactLayout();
  const hidesLeading = isCompact && Boolean(actions);
  const maxLineCount = isCompact ? 4 : 2;
  const content = (
    <>
      {!hidesLeading && leading}
      <View style={layoutStyles.fill}>
        <AppText numberOfLines={maxLineCount}>{title}</AppText>
        {subtitle ? (
          <AppText variant="secondary" color="secondaryText" numberOfLines={maxLineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );
  const contentStyle = [styles.content, !actions && styles.contentWithoutActions];

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          accessibilityLabel={subtitle ? `${title}, ${subtitle}` : title}
          onPress={onPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.gutter,
  },
  contentWithoutActions: { paddingRight: spacing.gutter },
  actions: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
});
