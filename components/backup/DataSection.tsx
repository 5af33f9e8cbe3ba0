import type { ReactNode } from 'react';

import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useBackup } from '@/hooks/useBackup';
import { useMonitoringGuard } from '@/hooks/useMonitoringGuard';

import { BackupProgress } from './BackupProgress';

export function DataSection(): ReactNode {
  const { progress, shareBackup, restoreBackup, deleteAllData } = useBackup();
  const getGuardedRowProps = useMonitoringGuard();

  return (
    <>
      <SettingsGroup
        title="Your data"
        footnote="Your baby’s history is not in this phone’s cloud backup. A backup file has no password, and holds no audio or pairing."
      >
        <ListRow
          icon="file-export"
          title="Back up"
          subtitle="One file for a new phone"
          onPress={() => void shareBackup()}
        />
        <ListRow icon="file-import" title="Restore a backup" {...getGuardedRowProps(restoreBackup)} />
        <ListRow icon="trash" tone="danger" title="Delete all data" {...getGuardedRowProps(deleteAllData)} />
      </SettingsGroup>
      {progress && <BackupProgress {...progress} />}
    </>
  );
}
