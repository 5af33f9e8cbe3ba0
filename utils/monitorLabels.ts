import type { Alarm, MonitorStatus, Notice } from '@/domain/monitoring/types';
import { isBreathingAlarm } from '@/domain/sleep/events';
import type { SignalLossCause } from '@/domain/sleep/types';

import { EVENT_LABELS } from './eventLabels';

interface Message {
  title: string;
  body: string;
}

export const STATUS_LABELS: Record<MonitorStatus, string> = {
  finding: 'Finding breathing',
  normal: 'Normal',
  slow: 'Slow',
  fast: 'Fast',
  apnea: EVENT_LABELS.apnea,
  awake: 'Awake',
  offMat: 'Baby not on mat',
  noSignal: 'No signal',
};

export const SIGNAL_LOSS_MESSAGES: Record<SignalLossCause, string> = {
  linkLost: 'The mat is off or out of range.',
  bluetoothOff: 'Bluetooth is off.',
  matSilent: 'The mat has stopped sending.',
  appStopped: 'This phone paused Lulltide.',
};

export const NOTICE_MESSAGES: Record<Notice, Message> = {
  matBatteryLow: { title: 'Mat battery is getting low', body: 'Charge the mat soon.' },
  phoneBatteryLow: { title: 'Phone battery is getting low', body: 'Plug in this phone so that alarms can sound.' },
  roomCold: { title: 'The room is cold', body: 'It has been below your range for 10 minutes.' },
  roomWarm: { title: 'The room is warm', body: 'It has been above your range for 10 minutes.' },
  offMat: { title: 'Baby is off the mat', body: 'Breathing is not watched until your baby is back on it.' },
};

const UNWATCHED_MESSAGE = 'Breathing is not being watched.';

export const WATCHDOG_MESSAGE: Message = {
  title: 'Monitoring has stopped',
  body: `${UNWATCHED_MESSAGE} Check your baby and open Lulltide.`,
};

/** The process may be suspended when the OS shows this, so it names no cause. */
export const SCHEDULED_DISCONNECT_MESSAGE: Message = {
  title: EVENT_LABELS.disconnect,
  body: `${UNWATCHED_MESSAGE} Check your baby and the mat.`,
};

export const TEST_ALARM_TITLE = 'Test alarm';

/** Returns the text under the title of `alarm`. */
export function getAlarmMessage(alarm: Alarm): string {
  if (isBreathingAlarm(alarm)) {
    if (alarm.clearedAt === null) return 'Check your baby now.';
    return `${alarm.type === 'apnea' ? 'Breathing has returned' : 'Breathing is back within the limits'}. Check your baby.`;
  }
  if (alarm.cause !== null) return `${SIGNAL_LOSS_MESSAGES[alarm.cause]} ${UNWATCHED_MESSAGE}`;
  if (alarm.batterySource === 'mat') return 'Charge the mat now, or monitoring will stop.';
  if (alarm.batterySource === 'phone') return 'Plug in this phone now, or monitoring will stop.';
  return 'Your baby is moving and may be awake.';
}
