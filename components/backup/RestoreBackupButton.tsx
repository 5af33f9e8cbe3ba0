import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useBackup } from '@/hooks/useBackup';

import { BackupProgress } from './BackupProgress';

export function RestoreBackupButton(): ReactNode {
  const { progress, restoreBackup } = useBackup();
  return (
    <>
      <Button label="Restore a backup" variant="text" onPress={() => void restoreBackup()} />
      {progress && <BackupProgress {...progress} />}
    </>
  );
}
