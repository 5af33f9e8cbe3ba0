import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { ProgressBar } from '@/components/ui/ProgressBar';

export function BackupProgress({ title, fraction }: { title: string; fraction: number }): ReactNode {
  return (
    <Dialog title={title} message="Keep Lulltide open.">
      <ProgressBar label={title} fraction={fraction} />
    </Dialog>
  );
}
