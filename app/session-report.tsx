import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback, type ReactNode } from 'react';

import { SessionReport } from '@/components/sleep/report/SessionReport';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useServices } from '@/contexts/ServicesContext';
import type { SleepSession } from '@/domain/sleep/types';
import { useReportSharing } from '@/hooks/useReportSharing';
import { useSessionActions } from '@/hooks/useSessionActions';
import { useSleepQuery } from '@/hooks/useSleepQuery';
import type { SessionReference, SleepService } from '@/services/sleep/types';

import type { StackRoutes } from './routes';

export function SessionReportScreen({
  navigation,
  route: { params },
}: NativeStackScreenProps<StackRoutes, 'SessionReport'>): ReactNode {
  const { report } = useServices();
  const { deleteSession } = useSessionActions();
  const detail = useSleepQuery(useCallback((sleep: SleepService) => sleep.readSession(params), [params]));
  const { pendingSubject, shareReport } = useReportSharing((session: SessionReference) =>
    report.shareSessionReport(session),
  );

  function deleteAndGoBack(session: SleepSession): void {
    navigation.goBack();
    deleteSession(session);
  }

  return (
    <Screen
      headerTitle="Session Report"
      onBack={navigation.goBack}
      headerAction={
        detail && (
          <IconButton
            icon="arrow-up-from-bracket"
            label="Share as PDF"
            isDisabled={pendingSubject !== null}
            onPress={() => shareReport(params)}
          />
        )
      }
    >
      {detail === undefined && <LoadingState label="Opening the session" />}
      {detail === null && (
        <EmptyState
          icon="moon"
          tone="sleep"
          title="This session is not available"
          hint="It was deleted, or it could not be read."
          action={{ label: 'Go back', onPress: navigation.goBack }}
        />
      )}
      {detail && <SessionReport detail={detail} onDelete={() => deleteAndGoBack(detail.session)} />}
    </Screen>
  );
}
