import { Asset } from 'expo-asset';

import { SOUND_ASSETS } from '@/adapters/alarmOutput/soundAssets';

import { createMemoryAlarmOutput, type MemoryAlarmOutput } from './memoryAlarmOutput';

export type BrowserAlarmOutput = MemoryAlarmOutput;

/** Loops the alarm in an audio element with the id `alarm-sound`. Scheduled alarms are recorded and never sound. */
export function createBrowserAlarmOutput(): BrowserAlarmOutput {
  const element = document.body.appendChild(new Audio());
  element.id = 'alarm-sound';
  element.loop = true;

  const output = createMemoryAlarmOutput((alarm) => {
    element.pause();
    if (!alarm) return;
    element.src = Asset.fromModule(SOUND_ASSETS[alarm.sound]).uri;
    element.volume = alarm.shouldRaiseVolume && output.status.canRaiseVolume ? 1 : (output.status.volume ?? 1);
    // Rejects when pause() interrupts loading, and before the first user gesture on the page.
    element.play().catch(() => {});
  });
  return output;
}
