import { createExpoAudioPlayer, LOAD_TIMEOUT_MS, PLAY_CHECK_DELAY_MS } from '@/adapters/audioPlayer/expoAudioPlayer';
import type { PlayerEvent } from '@/adapters/audioPlayer/types';

import { audioState, LOAD_DURATION_MS } from './expoAudioMock';

jest.mock('expo-audio', () => jest.requireActual('./expoAudioMock'));

const source = { uri: 'lullaby', title: 'Lullaby', startSec: 0 };

function createPlayer() {
  const adapter = createExpoAudioPlayer();
  const events: PlayerEvent[] = [];
  adapter.onEvent((event) => events.push(event));
  return { adapter, events, player: audioState.players[0] };
}

/** Runs the timers until `promise` settles, and returns its value or error. */
async function waitUntilSettled<Value>(promise: Promise<Value>, durationMs = LOAD_DURATION_MS) {
  const outcome = promise.catch((error: Error) => error);
  await jest.advanceTimersByTimeAsync(durationMs);
  return outcome;
}

async function createLoadedPlayer(startSec = 0) {
  const context = createPlayer();
  await waitUntilSettled(context.adapter.loadTrack({ ...source, startSec }));
  return context;
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.assign(audioState, { players: [], mode: {} });
});

describe('the audio mode', () => {
  const audibleMode = { playsInSilentMode: true, shouldPlayInBackground: true };

  test('plays in silent mode and in the background from creation', () => {
    createPlayer();
    expect(audioState.mode).toMatchObject(audibleMode);
  });

  test.each([
    [true, 'mixWithOthers'],
    [false, 'doNotMix'],
  ])('with monitoring %s is %s and stays audible', async (isMonitoring, interruptionMode) => {
    await createPlayer().adapter.setMonitoringActive(isMonitoring);
    expect(audioState.mode).toEqual({ ...audibleMode, interruptionMode });
  });
});

describe('the lock-screen controls', () => {
  test('show the loaded track', async () => {
    const { player } = await createLoadedPlayer();
    expect(player.lockScreenTitle).toBe('Lullaby');
  });

  test('are removed for the duration of monitoring', async () => {
    const { adapter, player } = await createLoadedPlayer();
    await adapter.setMonitoringActive(true);
    expect(player.lockScreenTitle).toBeNull();
    await adapter.setMonitoringActive(false);
    expect(player.lockScreenTitle).toBe('Lullaby');
  });

  test('are removed with the track', async () => {
    const { adapter, player } = await createLoadedPlayer();
    adapter.unloadTrack();
    expect(player.lockScreenTitle).toBeNull();
  });
});

describe('readDurationSec', () => {
  test('resolves with the duration', async () => {
    expect(await waitUntilSettled(createPlayer().adapter.readDurationSec('lullaby'))).toBe(180);
  });

  test.each([
    ['corrupt', 'failed to load'],
    ['empty', 'duration of 0 s'],
    ['stalled', 'did not load within'],
  ])('rejects a %s file and releases its player', async (uri, message) => {
    const outcome = await waitUntilSettled(createPlayer().adapter.readDurationSec(uri), LOAD_TIMEOUT_MS);
    expect(String(outcome)).toContain(message);
    expect(audioState.players[1].isReleased).toBe(true);
  });
});

describe('loadTrack', () => {
  test('seeks to the start position', async () => {
    const { player } = await createLoadedPlayer(42);
    expect(player.currentTime).toBe(42);
  });

  test('leaves the new track paused when the previous one was playing', async () => {
    const { adapter, player } = await createLoadedPlayer();
    adapter.play();
    await waitUntilSettled(adapter.loadTrack(source));
    expect(player.playing).toBe(false);
  });

  test('ignores a late status of the previous track', async () => {
    const { adapter, player, events } = await createLoadedPlayer();
    const loading = adapter.loadTrack({ ...source, uri: 'corrupt' });
    player.emitStatus({ isLoaded: true, didJustFinish: true });
    expect(String(await waitUntilSettled(loading))).toContain('failed to load');
    expect(events).toEqual([]);
  });

  test('does not apply the start position of a replaced track', async () => {
    const { adapter, player } = createPlayer();
    const replacedLoading = adapter.loadTrack({ ...source, startSec: 42 });
    void adapter.loadTrack(source);
    expect(String(await waitUntilSettled(replacedLoading))).toContain('replaced while loading');
    expect(player.currentTime).toBe(0);
  });
});

describe('events', () => {
  test.each(['silent', 'exception'] as const)('report a play refusal of kind %s as a pause', async (refusal) => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { adapter, player, events } = await createLoadedPlayer();
    player.playRefusal = refusal;
    adapter.play();
    await jest.advanceTimersByTimeAsync(PLAY_CHECK_DELAY_MS);
    expect(events).toEqual([{ type: 'progress', isPlaying: false, positionSec: 0 }]);
  });

  test('omit the paused status that precedes the start of playback', async () => {
    const { adapter, player, events } = await createLoadedPlayer();
    adapter.play();
    player.emitStatus({ playing: false });
    expect(events).toEqual([]);
  });

  test('report a pause by the OS', async () => {
    const { adapter, player, events } = await createLoadedPlayer();
    adapter.play();
    player.emitStatus();
    player.emitStatus({ playing: false, currentTime: 7 });
    expect(events.at(-1)).toEqual({ type: 'progress', isPlaying: false, positionSec: 7 });
  });

  test('report the end of a track once', async () => {
    const { player, events } = await createLoadedPlayer();
    player.emitStatus({ didJustFinish: true });
    player.emitStatus({ didJustFinish: true });
    expect(events).toEqual([{ type: 'finished' }]);
  });

  test('report a decoding error during playback', async () => {
    const { player, events } = await createLoadedPlayer();
    player.emitStatus({ error: 'Decoder failed' });
    expect(events).toEqual([{ type: 'failed' }]);
  });
});
