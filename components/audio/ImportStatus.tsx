import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/contexts/ServicesContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAudioState } from '@/hooks/useAudio';
import { QUEUE_FULL_MESSAGE } from '@/hooks/useTrackActions';
import type { ImportFailure, ImportFailureReason, ImportProgress } from '@/services/audio/audioStore';
import { formatCount } from '@/utils/format';

const MAX_LISTED_NAME_COUNT = 3;
const FAILURE_MESSAGES: Record<ImportFailureReason, string> = {
  queueFull: QUEUE_FULL_MESSAGE,
  diskFull: 'There isn’t enough space on this phone. Free some and try again.',
  copyFailed: 'Copying failed. Check that the file is downloaded and the phone has free space.',
  unplayable: 'Can’t be played. Use MP3, M4A, M4B or WAV files without copy protection.',
};

/** Returns one paragraph per reason, each naming its first files. */
function describeFailures(failures: ImportFailure[]): string {
  const reasons = [...new Set(failures.map(({ reason }) => reason))];
  const paragraphs = reasons.map((reason) => {
    const names = failures.filter((failure) => failure.reason === reason).map(({ fileName }) => `“${fileName}”`);
    const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
    const suffix = unlistedCount > 0 ? ` and ${unlistedCount} more` : '';
    return `${names.slice(0, MAX_LISTED_NAME_COUNT).join(', ')}${suffix}: ${FAILURE_MESSAGES[reason]}`;
  });
  return paragraphs.join('\n\n');
}

function ProgressCard({ fileName, completedCount, totalCount }: ImportProgress): ReactNode {
  const { audio } = useServices();
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">
            Adding {completedCount + 1} of {totalCount}
          </AppText>
          <AppText variant="footnote" color="textSecondary" numberOfLines={1}>
            {fileName}
          </AppText>
        </View>
        <Button label="Cancel" variant="text" onPress={audio.cancelImport} />
      </View>
      <ProgressBar label="Adding files" fraction={completedCount / totalCount} tone="audio" />
    </Card>
  );
}

function FailureBanner({ failures }: { failures: ImportFailure[] }): ReactNode {
  const { audio } = useServices();
  const title = `${formatCount(failures.length, 'file wasn’t', 'files weren’t')} added`;
  useAnnouncement(title);
  return (
    <Banner
      icon="triangle-exclamation"
      title={title}
      message={describeFailures(failures)}
      action={{ label: 'Dismiss', onPress: audio.dismissImportFailures }}
    />
  );
}

export function ImportStatus(): ReactNode {
  const progress = useAudioState((state) => state.importProgress);
  const failures = useAudioState((state) => state.importFailures);
  if (progress) return <ProgressCard {...progress} />;
  return failures.length > 0 && <FailureBanner failures={failures} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});
