import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EqualRow } from '@/components/ui/EqualRow';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { useConfirm } from '@/contexts/ConfirmContext';

interface FormSheetProps extends Omit<SheetProps, 'footer' | 'canSwipeToClose'> {
  /** Closing a form with edits asks first. */
  isDirty: boolean;
  onSave: () => void;
  /** Adds a Delete button beside Save. */
  onDelete?: () => void;
}

export function FormSheet({ isDirty, onSave, onDelete, onClose, ...sheetProps }: FormSheetProps): ReactNode {
  const confirm = useConfirm();

  async function requestClose(): Promise<void> {
    const canClose =
      !isDirty ||
      (await confirm({
        title: 'Discard changes?',
        message: 'What you changed here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) onClose();
  }

  const footer = (
    <EqualRow>
      {onDelete && <Button label="Delete" variant="outline" tone="danger" onPress={onDelete} />}
      <Button label="Save" onPress={onSave} />
    </EqualRow>
  );
  return <Sheet {...sheetProps} onClose={() => void requestClose()} canSwipeToClose={!isDirty} footer={footer} />;
}
