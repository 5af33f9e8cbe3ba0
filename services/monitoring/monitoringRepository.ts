import { z } from 'zod';

import type { Alarm, SavedAlarm } from '@/domain/monitoring/types';
import { isBreathingAlarm } from '@/domain/sleep/events';
import { breathEventSchema } from '@/domain/sleep/types';
import type { Collection } from '@/services/storage/collection';

const savedAlarmSchema = breathEventSchema
  .omit({ endAt: true, note: true })
  .extend({ type: z.enum(['apnea', 'slow', 'fast']), clearedAt: z.number().nullable() });

const checkpointSchema = z.object({
  /** By the wall clock. */
  savedAt: z.number(),
  /** The same instant on the monitoring clock. */
  monitoringClockAt: z.number(),
  /** True in the first minute after Start or a relaunch. */
  isFirstMinute: z.boolean().default(false),
  soundingAlarms: z.array(savedAlarmSchema).default([]),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

/** Saved from Start, every minute and when an alarm changes, and removed by Stop. Not backed up. */
export const checkpointCollection: Collection<Checkpoint> = { name: 'monitoringCheckpoint', schema: checkpointSchema };

/** Only Acknowledge may silence a breathing alarm. A new process raises the others again from their conditions. */
export function selectAlarmsToSave(alarms: readonly Alarm[]): SavedAlarm[] {
  return alarms.filter((alarm): alarm is Alarm & SavedAlarm => alarm.isSounding && isBreathingAlarm(alarm));
}
