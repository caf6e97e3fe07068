import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { layoutStyles } from '@/components/ui/layoutStyles';

interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

interface ChoiceFieldProps<Value> extends FieldProps<Value> {
  choices: { value: Value; label: string }[];
}

export function SwitchField({ label, value, onChange }: FieldProps<boolean>): ReactElement {
  return (
    <View style={layoutStyles.row}>
      <AppText style={layoutStyles.fill}>{label}</AppText>
      <Switch aria-label={label} value={value} onValueChange={onChange} />
    </View>
  );
}

/** The app's segmented control needs the app's services, which the panel is outside of. */
export function ChoiceField<Value>({
  label,
  choices,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <>
      <AppText>{label}</AppText>
      <View style={layoutStyles.wrappingRow}>
        {choices.map((choice) => (
          <Button
            key={choice.label}
            isCompact
            variant={choice.value === value ? 'tinted' : 'neutral'}
            label={choice.label}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </View>
    </>
  );
}
