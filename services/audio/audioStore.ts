import type { StoreApi } from 'zustand/vanilla';

import type { MediaOutput } from '@/domain/audio/output';
import type { Track } from '@/domain/audio/track';
import { INITIAL_VOLUME } from '@/domain/audio/volume';

import type { PlayerState } from './audioRepository';

export type ImportFailureReason = 'queueFull' | 'diskFull' | 'copyFailed' | 'unplayable';

export interface ImportFailure {
  fileName: string;
  reason: ImportFailureReason;
}

export interface ImportProgress {
  fileName: string;
  completedCount: number;
  totalCount: number;
  /** The length of the queue before the import. */
  initialQueueLength: number;
}

export interface AudioState extends PlayerState {
  /** False if the stored tracks or queue could not be read. Nothing is imported then. */
  isLibraryReadable: boolean;
  tracks: Track[];
  /** Track ids in playing order, each at most once. */
  queue: string[];
  /** Tracks whose file is missing or failed to play. */
  unavailableTrackIds: string[];
  isPlaying: boolean;
  /** Whole seconds. */
  positionSec: number;
  isDucked: boolean;
  timerMinutes: number | null;
  /** Whole seconds of playback left. */
  timerRemainingSec: number | null;
  importProgress: ImportProgress | null;
  /** The files refused by the latest import, until dismissed. */
  importFailures: ImportFailure[];
  /** Null until the first `refreshOutput`. */
  mediaOutput: MediaOutput | null;
}

export type AudioStore = StoreApi<AudioState>;

export const INITIAL_AUDIO_STATE: AudioState = {
  isLibraryReadable: true,
  tracks: [],
  queue: [],
  unavailableTrackIds: [],
  currentTrackId: null,
  isPlaying: false,
  positionSec: 0,
  resumePositions: {},
  volume: INITIAL_VOLUME,
  isDucked: false,
  timerMinutes: null,
  timerRemainingSec: null,
  importProgress: null,
  importFailures: [],
  mediaOutput: null,
  knownSpeakers: [],
};

export function getCurrentTrack({ tracks, currentTrackId }: AudioState): Track | null {
  return tracks.find(({ id }) => id === currentTrackId) ?? null;
}
