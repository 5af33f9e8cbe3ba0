import type { AlarmOutput } from '@/adapters/alarmOutput/types';
import type { NotificationRequest, Notifier } from '@/adapters/notifier/types';
import { NOTICES, type Notice } from '@/domain/monitoring/types';
import { SECOND_MS } from '@/domain/time';
import { NOTICE_MESSAGES } from '@/utils/monitorLabels';

import { createWallClockInterval } from './wallClockInterval';

const ALARM_ID = 'alarm';
/** The sound of a notification plays once, for 16 s. */
const REPEAT_INTERVAL_MS = 20 * SECOND_MS;

type AlarmContent = Pick<NotificationRequest, 'title' | 'body' | 'sound'>;

/** Every notification here is delivered at once, so none counts against the limit of pending ones. */
export interface AlarmNotifications {
  /** Posts `content` now and on each `repeatIfDue`. Null withdraws the notification. */
  setAlarm(content: AlarmContent | null): void;
  repeatIfDue(): void;
  setNotices(notices: readonly Notice[]): void;
  /** Also withdraws the notifications of an earlier process. */
  cancelAll(): void;
}

function getNoticeId(notice: Notice): string {
  return `notice-${notice}`;
}

/** A notification accompanies the alarm sound or a banner, which do not depend on it. */
function ignoreFailure(): void {}

export function createAlarmNotifications(notifier: Notifier, alarmOutput: AlarmOutput): AlarmNotifications {
  const repeatInterval = createWallClockInterval(REPEAT_INTERVAL_MS);
  let alarmContent: AlarmContent | null = null;
  let postedNotices: readonly Notice[] = [];

  function postNotification(request: Omit<NotificationRequest, 'at'>): void {
    notifier.schedule({ ...request, at: null }).catch(ignoreFailure);
  }

  function cancelNotification(id: string): void {
    notifier.cancel(id).catch(ignoreFailure);
  }

  function postAlarm(content: AlarmContent): void {
    repeatInterval.restart();
    const sound = alarmOutput.shouldMuteNotification() ? null : content.sound;
    postNotification({ ...content, sound, id: ALARM_ID, kind: 'alarm' });
  }

  return {
    setAlarm(content) {
      if (content !== null) postAlarm(content);
      else if (alarmContent !== null) cancelNotification(ALARM_ID);
      alarmContent = content;
    },

    repeatIfDue() {
      if (alarmContent !== null && repeatInterval.hasElapsed()) postAlarm(alarmContent);
    },

    setNotices(notices) {
      for (const notice of notices.filter((other) => !postedNotices.includes(other))) {
        postNotification({ ...NOTICE_MESSAGES[notice], id: getNoticeId(notice), kind: 'notice', sound: 'notice' });
      }
      for (const notice of postedNotices.filter((other) => !notices.includes(other))) {
        cancelNotification(getNoticeId(notice));
      }
      postedNotices = notices;
    },

    cancelAll() {
      alarmContent = null;
      postedNotices = [];
      [ALARM_ID, ...NOTICES.map(getNoticeId)].forEach(cancelNotification);
    },
  };
}
