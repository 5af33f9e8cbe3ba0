import { z } from 'zod';

import type { Collection } from '@/services/storage/collection';

const checkpointSchema = z.object({
  /** By the wall clock. */
  savedAt: z.number(),
  /** The same instant on the monitoring clock. */
  monitoringClockAt: z.number(),
});
export type Checkpoint = z.infer<typeof checkpointSchema>;

/** Saved every minute from Start and removed by Stop, since monitoring can be on without a session. Not backed up. */
export const checkpointCollection: Collection<Checkpoint> = { name: 'monitoringCheckpoint', schema: checkpointSchema };
