import type { AudioMode } from 'expo-audio';

type Listener = (status: object) => void;

export const LOAD_DURATION_MS = 50;

/**
 * A mock of expo-audio's player. The source URI selects the outcome of loading: "corrupt" fails, "stalled" never
 * ends, "empty" has no duration, and any other loads with 180 s.
 */
export class MockPlayer {
  isLoaded = false;
  isReleased = false;
  playing = false;
  duration = 0;
  currentTime = 0;
  volume = 1;
  lockScreenTitle: string | null = null;
  /** `silent` ignores `play`; `exception` throws as iOS does when the session cannot be activated. */
  playRefusal: 'silent' | 'exception' | null = null;
  private listeners = new Set<Listener>();
  private loadTimer: ReturnType<typeof setTimeout> | undefined;

  get currentStatus() {
    return { isLoaded: this.isLoaded, playing: this.playing, currentTime: this.currentTime, error: null };
  }

  emitStatus(changes: object = {}) {
    [...this.listeners].forEach((listener) => listener({ ...this.currentStatus, ...changes }));
  }

  addListener(_eventName: string, listener: Listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  /** Like the library, keeps playing if it was playing. */
  replace({ uri }: { uri: string }) {
    Object.assign(this, { isLoaded: false, currentTime: 0, duration: 0 });
    clearTimeout(this.loadTimer);
    if (uri === 'stalled') return;
    this.loadTimer = setTimeout(() => {
      if (uri === 'corrupt') return this.emitStatus({ error: 'Source error' });
      Object.assign(this, { isLoaded: true, duration: uri === 'empty' ? 0 : 180 });
      this.emitStatus();
    }, LOAD_DURATION_MS);
  }

  play() {
    if (this.playRefusal === 'exception') throw new Error('Session activation failed');
    this.playing = this.playRefusal === null;
  }

  pause() {
    this.playing = false;
  }

  async seekTo(positionSec: number) {
    this.currentTime = positionSec;
  }

  setActiveForLockScreen(isActive: boolean, metadata?: { title: string }) {
    this.lockScreenTitle = isActive && metadata ? metadata.title : null;
  }

  remove() {}

  release() {
    this.isReleased = true;
  }
}

export const audioState = { players: [] as MockPlayer[], mode: {} as Partial<AudioMode> };

export function createAudioPlayer(source: { uri: string } | null) {
  const player = new MockPlayer();
  if (source) player.replace(source);
  audioState.players.push(player);
  return player;
}

/** Like the library on iOS, replaces the whole mode. */
export async function setAudioModeAsync(mode: Partial<AudioMode>) {
  audioState.mode = { playsInSilentMode: false, shouldPlayInBackground: false, ...mode };
}
