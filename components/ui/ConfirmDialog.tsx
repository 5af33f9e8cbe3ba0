import type { ReactNode } from 'react';

import type { ConfirmOptions } from '@/contexts/ConfirmContext';

import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps extends ConfirmOptions {
  onClose: (isConfirmed: boolean) => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const cancel = (): void => onClose(false);
  return (
    <Dialog title={title} message={message} onRequestClose={cancel}>
      <Button label={confirmLabel} tone={isDestructive ? 'danger' : 'tint'} onPress={() => onClose(true)} />
      {cancelLabel !== null && <Button label={cancelLabel} variant="outline" onPress={cancel} />}
    </Dialog>
  );
}
