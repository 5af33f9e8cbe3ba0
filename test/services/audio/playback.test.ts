import { DUCKED_GAIN } from '@/domain/audio/volume';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { createFakeAudioFile } from '@/test/fakes/fakeAudioPlayer';
import type { FakeFile } from '@/test/fakes/fakeFileAccess';

import { createQueuedContext } from './createAudioContext';

const advanceSeconds = (secondCount: number) => jest.advanceTimersByTimeAsync(secondCount * SECOND_MS);
const advanceMinutes = (minuteCount: number) => jest.advanceTimersByTimeAsync(minuteCount * MINUTE_MS);

async function startPlayback(files?: FakeFile[]) {
  const context = await createQueuedContext(files);
  context.audio.play();
  await advanceSeconds(0);
  return context;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('playback starts with the first track at 30% volume', async () => {
  const { audioPlayer } = await startPlayback();
  expect(audioPlayer).toMatchObject({ title: 'A', isPlaying: true, volume: 0.3 });
});

test('the next track follows a finished one', async () => {
  const { audioPlayer } = await startPlayback();
  await advanceSeconds(61);
  expect(audioPlayer).toMatchObject({ title: 'B', isPlaying: true });
});

test('without a timer the queue plays once and returns to its start', async () => {
  const { audioPlayer, getState, getTrack } = await startPlayback();
  await advanceSeconds(181);
  expect(audioPlayer.isPlaying).toBe(false);
  expect(getState()).toMatchObject({ isPlaying: false, currentTrackId: getTrack('A').id, positionSec: 0 });
});

test('a reorder during playback changes the next track', async () => {
  const { audio, audioPlayer, getTrack } = await startPlayback();
  audio.queueTrack(getTrack('C').id, 1);
  await advanceSeconds(61);
  expect(audioPlayer.title).toBe('C');
});

test('play continues from the paused position', async () => {
  const { audio, audioPlayer } = await startPlayback();
  await advanceSeconds(10);
  audio.pause();
  await advanceSeconds(30);
  audio.play();
  await advanceSeconds(5);
  expect(audioPlayer.positionSec).toBe(15);
});

test('a pause during loading prevents playback', async () => {
  const { audio, audioPlayer } = await createQueuedContext();
  audio.play();
  audio.pause();
  await advanceSeconds(1);
  expect(audioPlayer.isPlaying).toBe(false);
});

test('a pause by the OS is reflected in the state', async () => {
  const { audioPlayer, getState } = await startPlayback();
  audioPlayer.interruptPlayback();
  expect(getState().isPlaying).toBe(false);
});

describe('skipping', () => {
  test('twice in quick succession plays the third track', async () => {
    const { audio, audioPlayer } = await startPlayback();
    audio.skipToNext();
    audio.skipToNext();
    await advanceSeconds(1);
    expect(audioPlayer).toMatchObject({ title: 'C', isPlaying: true });
  });

  test('while paused does not start playback', async () => {
    const { audio, getState, getTrack } = await createQueuedContext();
    audio.skipToNext();
    expect(getState()).toMatchObject({ currentTrackId: getTrack('B').id, isPlaying: false });
  });

  test('back restarts a track that has played for over 3 s', async () => {
    const { audio, audioPlayer } = await startPlayback();
    await advanceSeconds(4);
    audio.skipToPrevious();
    expect(audioPlayer).toMatchObject({ title: 'A', positionSec: 0 });
  });

  test('back at the start of a track plays the previous one', async () => {
    const { audio, audioPlayer } = await startPlayback();
    await advanceSeconds(61);
    audio.skipToPrevious();
    await advanceSeconds(0);
    expect(audioPlayer.title).toBe('A');
  });
});

describe('seeking', () => {
  test.each([
    [42, 42],
    [-5, 0],
    [500, 60],
  ])('to %i s moves a 60 s track to %i s', async (requestedSec, expectedSec) => {
    const { audio, audioPlayer } = await startPlayback();
    audio.seekTo(requestedSec);
    expect(audioPlayer.positionSec).toBe(expectedSec);
  });

  test('during loading sets the start position', async () => {
    const { audio, audioPlayer } = await createQueuedContext();
    audio.play();
    audio.seekTo(20);
    await advanceSeconds(0);
    expect(audioPlayer).toMatchObject({ positionSec: 20, isPlaying: true });
  });
});

describe('an unavailable file', () => {
  test('is marked and skipped', async () => {
    const { audioPlayer, deleteFile, getState, getTrack } = await startPlayback();
    deleteFile('B');
    await advanceSeconds(61);
    expect(audioPlayer.title).toBe('C');
    expect(getState().unavailableTrackIds).toEqual([getTrack('B').id]);
  });

  test('in every position stops the queue, even with a timer', async () => {
    const { audio, deleteFile, getState } = await createQueuedContext();
    ['A', 'B', 'C'].forEach(deleteFile);
    audio.setSleepTimer(15);
    audio.play();
    await advanceSeconds(1);
    expect(getState()).toMatchObject({ isPlaying: false, currentTrackId: null });
  });

  test('that fails during playback is skipped', async () => {
    const { audioPlayer } = await startPlayback();
    audioPlayer.failPlayback();
    await advanceSeconds(0);
    expect(audioPlayer).toMatchObject({ title: 'B', isPlaying: true });
  });

  test('that exists is available again after a refresh', async () => {
    const { audio, audioPlayer, getState } = await startPlayback();
    audioPlayer.failPlayback();
    audio.refreshAvailability();
    expect(getState().unavailableTrackIds).toEqual([]);
  });
});

describe('removing the playing track', () => {
  test('plays the next one', async () => {
    const { audio, audioPlayer, getTrack } = await startPlayback();
    await audio.deleteTrack(getTrack('A').id);
    expect(audioPlayer).toMatchObject({ title: 'B', isPlaying: true });
  });

  test('stops playback if it is the last in the queue', async () => {
    const { audio, audioPlayer, getTrack } = await startPlayback();
    audio.playTrack(getTrack('C').id);
    await advanceSeconds(1);
    await audio.deleteTrack(getTrack('C').id);
    expect(audioPlayer.isPlaying).toBe(false);
  });
});

describe('the sleep timer', () => {
  async function startTimer() {
    const context = await startPlayback();
    context.audio.setSleepTimer(15);
    return context;
  }

  test('repeats the queue', async () => {
    const { audioPlayer } = await startTimer();
    await advanceSeconds(181);
    expect(audioPlayer).toMatchObject({ title: 'A', isPlaying: true });
  });

  test('publishes its remaining time', async () => {
    const { getState } = await startTimer();
    await advanceSeconds(100);
    expect(getState().timerRemainingSec).toBe(800);
  });

  test('fades during the last 10 s', async () => {
    const { audioPlayer } = await startTimer();
    await advanceSeconds(890);
    expect(audioPlayer.volume).toBe(0.3);
    await advanceSeconds(5);
    expect(audioPlayer.volume).toBeCloseTo(0.15);
  });

  test('stops playback at its end and switches off', async () => {
    const { audioPlayer, getState } = await startTimer();
    await advanceMinutes(15);
    expect(audioPlayer.isPlaying).toBe(false);
    expect(getState()).toMatchObject({ isPlaying: false, timerMinutes: null });
  });

  test('leaves the volume unchanged for the next playback', async () => {
    const { audio, audioPlayer } = await startTimer();
    await advanceMinutes(16);
    audio.play();
    await advanceSeconds(0);
    expect(audioPlayer.volume).toBe(0.3);
  });

  test('restores the volume when cancelled during the fade', async () => {
    const { audio, audioPlayer } = await startTimer();
    await advanceSeconds(895);
    audio.setSleepTimer(null);
    expect(audioPlayer.volume).toBe(0.3);
  });

  test('does not count while paused', async () => {
    const { audio, getState } = await startTimer();
    audio.pause();
    await advanceMinutes(20);
    audio.play();
    await advanceSeconds(10);
    expect(getState().timerRemainingSec).toBe(890);
  });

  test('ignores a change of the wall clock', async () => {
    const { getState } = await startTimer();
    jest.setSystemTime(Date.now() + 60 * MINUTE_MS);
    await advanceSeconds(10);
    expect(getState().timerRemainingSec).toBe(890);
  });

  test('starts no JS timer, which a locked Android phone would not run', async () => {
    const { audio } = await startPlayback();
    const playerTimerCount = jest.getTimerCount();
    audio.setSleepTimer(15);
    expect(jest.getTimerCount()).toBe(playerTimerCount);
  });
});

describe('ducking', () => {
  test('lowers the volume across a track change', async () => {
    const { audio, audioPlayer } = await startPlayback();
    audio.setDucked(true);
    await advanceSeconds(61);
    expect(audioPlayer.volume).toBeCloseTo(0.3 * DUCKED_GAIN);
  });

  test('ends at the volume chosen meanwhile', async () => {
    const { audio, audioPlayer } = await startPlayback();
    audio.setDucked(true);
    audio.setVolume(0.5);
    audio.setDucked(false);
    expect(audioPlayer.volume).toBe(0.5);
  });
});

describe('an audiobook', () => {
  const files = [createFakeAudioFile('Story.m4b', 3600), createFakeAudioFile('Song.mp3', 60)];

  test('resumes after another track has played', async () => {
    const { audio, audioPlayer, getTrack } = await startPlayback(files);
    await advanceSeconds(100);
    audio.skipToNext();
    await advanceSeconds(10);
    audio.playTrack(getTrack('Story').id);
    await advanceSeconds(0);
    expect(audioPlayer.positionSec).toBe(100);
  });

  test('resumes within 15 s after the app is killed', async () => {
    const { relaunch } = await startPlayback(files);
    await advanceSeconds(100);
    const { audio, audioPlayer } = await relaunch();
    audio.play();
    await advanceSeconds(0);
    expect(audioPlayer).toMatchObject({ title: 'Story', positionSec: 90 });
  });

  test('restarts after it has finished', async () => {
    const { audio, getState, getTrack } = await startPlayback(files);
    audio.seekTo(3590);
    await advanceSeconds(20);
    audio.playTrack(getTrack('Story').id);
    expect(getState().positionSec).toBe(0);
  });

  test('keeps its position when skipping back', async () => {
    const { audio, getState, getTrack } = await startPlayback(files);
    await advanceSeconds(100);
    audio.skipToPrevious();
    expect(getState().resumePositions).toEqual({ [getTrack('Story').id]: 100 });
  });
});
