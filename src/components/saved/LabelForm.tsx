import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { validateLabel, type LabelError } from '@/domain/saved/placeLabel';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useTranslate } from '@/hooks/useTranslate';
import { spacing } from '@/theme/metrics';

import { LabelField } from './LabelField';
import { LABEL_SUGGESTIONS } from './savedPlaceIcons';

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

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -spacing.gutter, marginVertical: -spacing.xxs },
});
