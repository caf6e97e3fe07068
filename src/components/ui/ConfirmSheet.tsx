import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { Button } from './Button';
import { ModalSheet } from './ModalSheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before a destructive action. Dismissing the sheet cancels it. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  return (
    <ModalSheet title={title} onClose={onCancel}>
      <AppText variant="body" color="secondaryText">
        {message}
      </AppText>
      <Button variant="destructive" label={confirmLabel} onPress={onConfirm} />
      <Button variant="neutral" label={cancelLabel} onPress={onCancel} />
    </ModalSheet>
  );
}
