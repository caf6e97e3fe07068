import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Icon } from '@/components/ui/Icon';
import { layoutStyles } from '@/components/ui/layoutStyles';
import { ModalSheet } from '@/components/ui/ModalSheet';
import { normalizeLabel, type LabelError } from '@/domain/saved/placeLabel';
import { useTranslate } from '@/hooks/useTranslate';

import { LabelForm } from './LabelForm';

interface LabelSheetProps {
  title: string;
  address: string;
  initialLabel: string;
  /** The sheet closes unless this returns an error. */
  onSubmit: (label: string) => LabelError | null;
  onClose: () => void;
}

/** Asks for a place's label, and confirms before it discards typed text. */
export function LabelSheet({
  title,
  address,
  initialLabel,
  onSubmit,
  onClose,
}: LabelSheetProps): ReactElement {
  const t = useTranslate();
  const [draft, setDraft] = useState(initialLabel);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  function requestClose(): void {
    const hasTypedText = draft !== initialLabel && normalizeLabel(draft) !== '';
    if (hasTypedText) setIsConfirmingDiscard(true);
    else onClose();
  }

  function submitLabel(label: string): LabelError | null {
    const error = onSubmit(normalizeLabel(label));
    if (!error) onClose();
    return error;
  }

  if (isConfirmingDiscard) {
    return (
      <ConfirmSheet
        title={t('saved.discardTitle')}
        message={t('saved.discardMessage', { label: normalizeLabel(draft) })}
        confirmLabel={t('saved.discard')}
        cancelLabel={t('saved.keepEditing')}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    );
  }

  return (
    <ModalSheet title={title} onClose={requestClose}>
      <View style={layoutStyles.tightRow}>
        <Icon name="location" color="brand" />
        <AppText
          variant="secondary"
          color="secondaryText"
          numberOfLines={1}
          style={layoutStyles.fill}
        >
          {address}
        </AppText>
      </View>
      <LabelForm initialLabel={draft} onChange={setDraft} onSubmit={submitLabel} />
    </ModalSheet>
  );
}
