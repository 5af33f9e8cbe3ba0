import type { AlarmOutput, AlarmOutputStatus, AlarmRequest, ScheduledAlarmRequest } from '@/adapters/alarmOutput/types';

import { createTimedQueue } from './timedQueue';

export interface MemoryAlarmOutput extends AlarmOutput {
  /** The request of `startAlarm`, until `stopAlarm`. */
  soundingAlarm: AlarmRequest | null;
  /** Every request of `startAlarm`, with the time of the call. */
  startHistory: (AlarmRequest & { at: number })[];
  status: AlarmOutputStatus;
  /** Held by the OS and not yet due, soonest first. */
  readonly pendingAlarms: ScheduledAlarmRequest[];
  /** Fired by the OS and not cancelled, oldest first. */
  readonly firedAlarms: ScheduledAlarmRequest[];
  /** Every alarm that the OS fired, including those cancelled since. */
  readonly fireHistory: ScheduledAlarmRequest[];
  setStatus(changes: Partial<AlarmOutputStatus>): void;
}

/** Keeps alarms in memory, and fires a repeating one only once. `onSoundingChange` receives each new value of `soundingAlarm`. */
export function createMemoryAlarmOutput(onSoundingChange?: (alarm: AlarmRequest | null) => void): MemoryAlarmOutput {
  const queue = createTimedQueue<ScheduledAlarmRequest>();

  function setSoundingAlarm(alarm: AlarmRequest | null): void {
    output.soundingAlarm = alarm;
    onSoundingChange?.(alarm);
  }

  const output: MemoryAlarmOutput = {
    soundingAlarm: null,
    startHistory: [],
    status: {
      alarmRoute: 'phoneSpeaker',
      volume: 1,
      canRaiseVolume: true,
      permission: 'granted',
      mediaOutput: { kind: 'phoneSpeaker', name: null },
    },
    get pendingAlarms() {
      return queue.getPending();
    },
    get firedAlarms() {
      return queue.getDue();
    },
    get fireHistory() {
      return queue.getHistory();
    },
    setStatus(changes) {
      output.status = { ...output.status, ...changes };
    },
    async startAlarm(request) {
      output.startHistory.push({ ...request, at: Date.now() });
      setSoundingAlarm(request);
    },
    stopAlarm: async () => setSoundingAlarm(null),
    shouldMuteNotification: () => false,
    async scheduleAlarm(request) {
      queue.remove(request.id);
      queue.add(request);
    },
    cancelAlarm: async (id) => queue.remove(id),
    getStatus: async () => output.status,
    async requestPermission() {
      if (output.status.permission === 'undetermined') output.setStatus({ permission: 'granted' });
    },
  };
  return output;
}
