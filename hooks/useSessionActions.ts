import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import type { SleepSession } from '@/domain/sleep/types';
import type { SessionReference } from '@/services/sleep/types';

import { useAppNavigation } from './useAppNavigation';

interface SessionActions {
  openReport(session: SleepSession): void;
  /** Deletes at once and offers Undo. */
  deleteSession(session: SleepSession): void;
}

function getReference({ id, startAt }: SleepSession): SessionReference {
  return { sessionId: id, startAt };
}

export function useSessionActions(): SessionActions {
  const { sleep } = useServices();
  const navigation = useAppNavigation();
  const showToast = useToast();

  return {
    openReport: (session) => navigation.navigate('SessionReport', getReference(session)),

    deleteSession(session) {
      sleep.deleteSession(getReference(session)).then(
        () =>
          showToast({
            message: 'Session deleted',
            action: { label: 'Undo', onPress: () => void sleep.undoDeleteSession() },
          }),
        () => showToast({ message: 'The session could not be deleted. Try again.', isError: true }),
      );
    },
  };
}
