import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { MAX_LABEL_LENGTH, measureLabelLength, type LabelError } from '@/domain/saved/placeLabel';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { iconSizes, radii, spacing } from '@/theme/metrics';
import { fontFamilies } from '@/theme/typography';

interface LabelFieldProps {
  value: string;
  error: LabelError | null;
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
}

export function LabelField({ error, ...inputProps }: LabelFieldProps): ReactElement {
  const t = useTranslate();
  const colors = useColors();
  const styles = useStyles();
  const length = measureLabelLength(inputProps.value);
  const errorMessage = error && t(`saved.labelErrors.${error}`, { maxLength: MAX_LABEL_LENGTH });
  useAnnouncement(errorMessage);

  return (
    <View style={styles.field}>
      <View aria-hidden style={layoutStyles.row}>
        <AppText variant="label" color="secondaryText" style={layoutStyles.fill}>
          {t('saved.label')}
        </AppText>
        <AppText
          variant="secondary"
          color={length > MAX_LABEL_LENGTH ? 'warning' : 'secondaryText'}
          isTabular
        >
          {length}/{MAX_LABEL_LENGTH}
        </AppText>
      </View>
      <BottomSheetTextInput
        accessibilityLabel={t('saved.label')}
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        maxFontSizeMultiplier={2}
        returnKeyType="done"
        selectionColor={colors.brand}
        selectTextOnFocus
        submitBehavior="submit"
        style={[styles.input, error && styles.invalidInput]}
        {...inputProps}
      />
      {errorMessage && (
        <View style={layoutStyles.tightRow}>
          <Icon name="alert-circle" size={iconSizes.inline} color="warning" />
          <AppText variant="label" color="warning" style={layoutStyles.fill}>
            {errorMessage}
          </AppText>
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.xs },
  input: {
    minHeight: 50,
    paddingHorizontal: spacing.md + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
    borderRadius: radii.card,
    color: colors.text,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
  },
  invalidInput: { borderColor: colors.warning, backgroundColor: colors.warningTint },
}));
