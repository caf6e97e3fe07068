import type { ReactElement } from 'react';
import { TextInput, View, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { createStylesHook, useColors } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { iconSizes, MIN_TARGET_SIZE, radii, spacing } from '@/theme/metrics';
import { textStyles } from '@/theme/typography';

import { Icon } from './Icon';
import { IconButton } from './IconButton';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'maxLength'> {
  /** Also the field's accessibility label. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({ style, ...inputProps }: SearchFieldProps): ReactElement {
  const t = useTranslate();
  const colors = useColors();
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      <Icon name="search" color="secondaryText" />
      <TextInput
        accessibilityLabel={inputProps.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        maxFontSizeMultiplier={1.5}
        maxLength={MAX_QUERY_LENGTH}
        placeholderTextColor={colors.secondaryText}
        returnKeyType="search"
        selectionColor={colors.brand}
        style={styles.input}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={iconSizes.row}
          color="secondaryText"
          accessibilityLabel={t('common.clear')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md + 2,
    borderRadius: radii.pill,
    backgroundColor: colors.inset,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: spacing.sm,
    color: colors.text,
    ...textStyles.input,
  },
}));
