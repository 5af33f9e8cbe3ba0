import type { AlarmOutput, ScheduledAlarmRequest } from '@/adapters/alarmOutput/types';
import type { AlarmSound } from '@/domain/settings/settings';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { SCHEDULED_DISCONNECT_MESSAGE, WATCHDOG_MESSAGE } from '@/utils/monitorLabels';

import { createWallClockInterval } from './wallClockInterval';

/** The watchdog and its follow-ups, the last of which repeats. Feeding reminders leave room for 10 pending notifications in all. */
const WATCHDOG_DELAYS_MS = [30 * SECOND_MS, MINUTE_MS, 2 * MINUTE_MS, 5 * MINUTE_MS, 10 * MINUTE_MS];
const WATCHDOG_POSTPONE_INTERVAL_MS = 10 * SECOND_MS;

const DISCONNECT_ID = 'disconnect';
/** Lets a running process raise the alarm itself and withdraw the scheduled one first. */
const DISCONNECT_MARGIN_MS = 500;

type AlarmContent = Pick<ScheduledAlarmRequest, 'title' | 'body' | 'isRepeating'>;

/** The alarms that the OS holds, which sound without the app. They are due by the wall clock. */
export interface ScheduledAlarms {
  postponeWatchdogIfDue(): void;
  scheduleDisconnectAlarm(delayMs: number | null): void;
  cancelWatchdog(): void;
}

function getWatchdogId(index: number): string {
  return `watchdog-${index}`;
}

export function createScheduledAlarms(alarmOutput: AlarmOutput, getSound: () => AlarmSound): ScheduledAlarms {
  const postponeInterval = createWallClockInterval(WATCHDOG_POSTPONE_INTERVAL_MS);

  function scheduleAlarm(id: string, delayMs: number, content: AlarmContent): void {
    void alarmOutput.scheduleAlarm({ ...content, id, at: Date.now() + delayMs, sound: getSound() });
  }

  return {
    postponeWatchdogIfDue() {
      if (!postponeInterval.hasElapsed()) return;
      postponeInterval.restart();
      WATCHDOG_DELAYS_MS.forEach((delayMs, index) => {
        const isRepeating = index === WATCHDOG_DELAYS_MS.length - 1;
        scheduleAlarm(getWatchdogId(index), delayMs, { ...WATCHDOG_MESSAGE, isRepeating });
      });
    },

    scheduleDisconnectAlarm(delayMs) {
      if (delayMs === null) void alarmOutput.cancelAlarm(DISCONNECT_ID);
      else scheduleAlarm(DISCONNECT_ID, delayMs + DISCONNECT_MARGIN_MS, SCHEDULED_DISCONNECT_MESSAGE);
    },

    cancelWatchdog() {
      postponeInterval.reset();
      WATCHDOG_DELAYS_MS.forEach((_delayMs, index) => void alarmOutput.cancelAlarm(getWatchdogId(index)));
    },
  };
}
