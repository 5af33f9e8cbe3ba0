import { z } from 'zod';

import { knownSpeakerSchema } from '@/domain/audio/output';
import { trackSchema, type Track } from '@/domain/audio/track';
import type { Collection } from '@/services/storage/collection';

const playerStateSchema = z.object({
  currentTrackId: z.string().nullable(),
  volume: z.number().min(0).max(1),
  /** Seconds by track id, for resumable tracks. */
  resumePositions: z.record(z.string(), z.number()),
  knownSpeakers: z.array(knownSpeakerSchema),
});
export type PlayerState = z.infer<typeof playerStateSchema>;

export const tracksCollection: Collection<Track[]> = { name: 'tracks', schema: z.array(trackSchema) };
/** Track ids in playing order. */
export const queueCollection: Collection<string[]> = { name: 'queue', schema: z.array(z.string()) };
export const playerCollection: Collection<PlayerState> = { name: 'player', schema: playerStateSchema };

/** A backup holds none of these, so a restore carries them over. Files that no track lists are deleted on load. */
export const AUDIO_COLLECTIONS: Collection[] = [tracksCollection, queueCollection, playerCollection];
