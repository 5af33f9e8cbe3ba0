import type { MatStatus } from '@/domain/mat/types';
import type { Settings } from '@/domain/settings/settings';
import { MINUTE_MS } from '@/domain/time';

import { BATTERY_NOTICE_PERCENT, isBatteryLow } from './battery';
import type { Notice } from './types';

const ROOM_DELAY_MS = 10 * MINUTE_MS;
const OFF_MAT_DELAY_MS = MINUTE_MS;

/** The notices of the mat change only on a status packet, so none is raised from a stale reading. */
export interface NoticeTracker {
  /** Oldest first. The array is replaced on every change. */
  getNotices(): Notice[];
  handleStatus(status: MatStatus, now: number, settings: Settings): void;
  /** `percent` is null while the phone is charging. */
  handlePhoneBattery(percent: number | null): void;
}

export function createNoticeTracker(): NoticeTracker {
  let notices: Notice[] = [];
  const conditionStartTimes: Partial<Record<Notice, number>> = {};

  function setShown(notice: Notice, isShown: boolean): void {
    if (notices.includes(notice) === isShown) return;
    notices = isShown ? [...notices, notice] : notices.filter((other) => other !== notice);
  }

  function updateDelayedNotice(notice: Notice, isConditionMet: boolean, delayMs: number, now: number): void {
    const startAt = isConditionMet ? (conditionStartTimes[notice] ?? now) : undefined;
    conditionStartTimes[notice] = startAt;
    setShown(notice, startAt !== undefined && now - startAt >= delayMs);
  }

  function updateBatteryNotice(notice: Notice, percent: number | null): void {
    setShown(notice, isBatteryLow(percent, BATTERY_NOTICE_PERCENT, notices.includes(notice)));
  }

  return {
    getNotices: () => notices,

    handleStatus({ isPresent, tempC, batteryPercent }, now, settings) {
      updateBatteryNotice('matBatteryLow', batteryPercent);
      updateDelayedNotice('roomCold', settings.isRoomNoticeEnabled && tempC < settings.roomMinC, ROOM_DELAY_MS, now);
      updateDelayedNotice('roomWarm', settings.isRoomNoticeEnabled && tempC > settings.roomMaxC, ROOM_DELAY_MS, now);
      updateDelayedNotice('offMat', settings.isOffMatNoticeEnabled && !isPresent, OFF_MAT_DELAY_MS, now);
    },

    handlePhoneBattery: (percent) => updateBatteryNotice('phoneBatteryLow', percent),
  };
}
