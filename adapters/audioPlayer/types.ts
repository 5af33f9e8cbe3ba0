import type { Unsubscribe } from '@/domain/emitter';

export interface TrackSource {
  uri: string;
  /** Shown on the lock screen. */
  title: string;
  startSec: number;
}

export type PlayerEvent =
  /** Emitted twice a second during playback, also with the phone locked, and when the OS pauses or resumes it. */
  | { type: 'progress'; isPlaying: boolean; positionSec: number }
  /** The track is unloaded after either of these. */
  | { type: 'finished' | 'failed' };

/** Plays one track at a time. Sets the app's audio mode: sound plays in silent mode and in the background. */
export interface AudioPlayer {
  /** While monitoring, playback mixes with other audio; otherwise it takes the lock-screen controls. Never rejects. */
  setMonitoringActive(isActive: boolean): Promise<void>;
  /** Test-loads a file without affecting playback. Rejects if it cannot be played. */
  readDurationSec(uri: string): Promise<number>;
  /** Replaces the track and leaves it paused. Rejects if it cannot be played or is replaced before it has loaded. */
  loadTrack(source: TrackSource): Promise<void>;
  /** Stops playback and removes the lock-screen controls. */
  unloadTrack(): void;
  /** A refusal by the OS is reported as a `progress` event with `isPlaying` false. */
  play(): void;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  /** `volume` is from 0 to 1 and scales this player only, never the system volume. */
  setVolume(volume: number): void;
  onEvent(listener: (event: PlayerEvent) => void): Unsubscribe;
}
