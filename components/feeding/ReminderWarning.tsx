import type { ReactNode } from 'react';

import type { PermissionStatus } from '@/adapters/notifier/types';
import { Banner } from '@/components/ui/Banner';
import { useFeedingActions } from '@/hooks/useFeedingActions';

interface ReminderWarningProps {
  notificationPermission: PermissionStatus | undefined;
  hasSchedulingFailed: boolean;
}

/** Says why reminders will not sound, and renders nothing if they will. */
export function ReminderWarning({ notificationPermission, hasSchedulingFailed }: ReminderWarningProps): ReactNode {
  const { requestNotificationPermission, rescheduleReminders } = useFeedingActions();

  if (notificationPermission === 'denied' || notificationPermission === 'undetermined') {
    return (
      <Banner
        icon="bell-slash"
        title="Notifications are off"
        message="Reminders won’t appear or sound until you allow notifications for Lulltide."
        action={{
          label: notificationPermission === 'denied' ? 'Open Settings' : 'Allow notifications',
          onPress: requestNotificationPermission,
        }}
      />
    );
  }
  return (
    hasSchedulingFailed && (
      <Banner
        icon="triangle-exclamation"
        title="Reminders may not sound"
        message="Your phone didn’t accept them just now. They are still saved."
        action={{ label: 'Try again', onPress: rescheduleReminders }}
      />
    )
  );
}
