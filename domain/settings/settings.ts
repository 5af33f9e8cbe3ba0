import { z } from 'zod';

import { phoneNumberSchema } from './emergencyNumber';
import { limitsSchema } from './limits';

export const ALARM_SOUNDS = ['pulse', 'siren', 'bells'] as const;
export type AlarmSound = (typeof ALARM_SOUNDS)[number];
export type SoundName = AlarmSound | 'wake' | 'notice';

export const settingsSchema = limitsSchema
  .extend({
    wakeSensitivity: z.enum(['low', 'med', 'high']),
    alarmSound: z.enum(ALARM_SOUNDS),
    isVolumeOverrideEnabled: z.boolean(),
    /** Null selects the number of the phone's region. */
    emergencyNumber: phoneNumberSchema.nullable(),
    tempUnit: z.enum(['C', 'F']),
    roomMinC: z.number(),
    roomMaxC: z.number(),
    isRoomNoticeEnabled: z.boolean(),
    isOffMatNoticeEnabled: z.boolean(),
    appearance: z.enum(['darkAtNight', 'system', 'light', 'dark']),
    disclaimerAcceptedAt: z.number().nullable(),
  })
  .refine(({ slowBpm, fastBpm }) => slowBpm < fastBpm, 'slowBpm must be less than fastBpm.');
export type Settings = z.infer<typeof settingsSchema>;
export type TempUnit = Settings['tempUnit'];

export const DEFAULT_SETTINGS: Settings = {
  slowBpm: 20,
  fastBpm: 70,
  apneaSeconds: 20,
  wakeSensitivity: 'med',
  alarmSound: 'pulse',
  isVolumeOverrideEnabled: true,
  emergencyNumber: null,
  tempUnit: 'C',
  roomMinC: 16,
  roomMaxC: 24,
  isRoomNoticeEnabled: true,
  isOffMatNoticeEnabled: true,
  appearance: 'darkAtNight',
  disclaimerAcceptedAt: null,
};
