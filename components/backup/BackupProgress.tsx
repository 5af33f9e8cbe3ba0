import type { ReactNode } from 'react';

import { Dialog } from '@/components/ui/Dialog';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function BackupProgress({ title, fraction }: { title: string; fraction: number }): ReactNode {
  useAnnouncement(title);
  return (
    <Dialog title={title} message="Keep Lulltide open.">
      <ProgressBar label={title} fraction={fraction} />
    </Dialog>
  );
}
