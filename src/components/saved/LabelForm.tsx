import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import {
  MAX_LABEL_LENGTH,
  measureLabelLength,
  validateLabel,
  type LabelError,
} from '@/domain/saved/placeLabel';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { createStylesHook, useColors } from '@/hooks/useTheme';
import { useTranslate } from '@/hooks/useTranslate';
import { iconSizes, radii, spacing } from '@/theme/metrics';
import { textStyles } from '@/theme/typography';

import { LABEL_SUGGESTIONS } from './SavedRows';

interface LabelFormProps {
  initialLabel: string;
  onChange: (label: string) => void;
  onSubmit: (label: string) => LabelError | null;
}

/**
 * Holds the text in its own state. A prop crosses the sheet's portal one render late, which would
 * make a controlled input drop keystrokes.
 */
export function LabelForm({ initialLabel, onChange, onSubmit }: LabelFormProps): ReactElement {
  const t = useTranslate();
  const styles = useStyles();
  const { playHaptic } = useServices();
  const places = useAppStore('saved', (state) => state.places);
  const [label, setLabel] = useState(initialLabel);
  const [error, setError] = useState<LabelError | null>(null);

  const suggestions = LABEL_SUGGESTIONS.map(({ key, icon }) => ({
    icon,
    text: t(`saved.suggestions.${key}`),
  })).filter(({ text }) => validateLabel(text, places) === null);

  function changeLabel(text: string): void {
    setLabel(text);
    setError(null);
    onChange(text);
  }

  function submitLabel(): void {
    const submitError = onSubmit(label);
    setError(submitError);
    playHaptic(submitError ? 'warning' : 'success');
  }

  return (
    <>
      <LabelField
        value={label}
        error={error}
        onChangeText={changeLabel}
        onSubmitEditing={submitLabel}
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          <ChipRow>
            {suggestions.map(({ text, icon }) => (
              <Chip key={icon} icon={icon} label={text} onPress={() => changeLabel(text)} />
            ))}
          </ChipRow>
        </View>
      )}
      <Button label={t('saved.save')} onPress={submitLabel} />
    </>
  );
}

interface LabelFieldProps {
  value: string;
  error: LabelError | null;
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
}

function LabelField({ error, ...inputProps }: LabelFieldProps): ReactElement {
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
  suggestions: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.xxs },
  field: { gap: spacing.xs },
  input: {
    minHeight: 50,
    paddingHorizontal: spacing.md + 2,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.inset,
    borderRadius: radii.card,
    color: colors.text,
    ...textStyles.input,
  },
  invalidInput: { borderColor: colors.warning, backgroundColor: colors.warningTint },
}));
