import { createAudioContext, createNumberedFiles, createQueuedContext } from './createAudioContext';

beforeEach(() => jest.useFakeTimers());

describe('the queue', () => {
  test('keeps its order after a relaunch', async () => {
    const { audio, getTrack, relaunch } = await createQueuedContext();
    audio.queueTrack(getTrack('C').id, 0);
    expect((await relaunch()).getQueueTitles()).toEqual(['C', 'A', 'B']);
  });

  test('leaves a removed track in the library, with its file', async () => {
    const { audio, getTrack, getQueueTitles, fileAccess } = await createQueuedContext();
    audio.removeFromQueue(getTrack('B').id);
    expect(getQueueTitles()).toEqual(['A', 'C']);
    expect(fileAccess.storedFiles.has(getTrack('B').fileName)).toBe(true);
  });

  test('refuses a 101st track from the library', async () => {
    const { audio, getTrack, getState, importFiles } = await createQueuedContext(createNumberedFiles(100));
    audio.removeFromQueue(getTrack('Track 1').id);
    await importFiles(createNumberedFiles(1));
    expect(audio.queueTrack(getTrack('Track 1').id)).toBe(false);
    expect(getState().queue).toHaveLength(100);
  });

  test('can be reordered when full', async () => {
    const { audio, getTrack, getQueueTitles } = await createQueuedContext(createNumberedFiles(100));
    audio.queueTrack(getTrack('Track 100').id, 0);
    expect(getQueueTitles()[0]).toBe('Track 100');
  });

  test('refuses a deleted track', async () => {
    const { audio, getTrack } = await createQueuedContext();
    const { id } = getTrack('A');
    await audio.deleteTrack(id);
    expect(audio.queueTrack(id)).toBe(false);
  });
});

test('deleting a track deletes its file and its queue entry', async () => {
  const { audio, getTrack, fileAccess, relaunch } = await createQueuedContext();
  const { id, fileName } = getTrack('B');
  await audio.deleteTrack(id);
  expect(fileAccess.storedFiles.has(fileName)).toBe(false);
  expect((await relaunch()).getQueueTitles()).toEqual(['A', 'C']);
});

describe('load', () => {
  test('marks a track whose file is missing', async () => {
    const { getTrack, deleteFile, relaunch } = await createQueuedContext();
    deleteFile('B');
    expect((await relaunch()).getState().unavailableTrackIds).toEqual([getTrack('B').id]);
  });

  test('selects the next track when the current file is missing', async () => {
    const { getTrack, deleteFile, relaunch } = await createQueuedContext();
    deleteFile('A');
    expect((await relaunch()).getState().currentTrackId).toBe(getTrack('B').id);
  });

  test('deletes a file left by an interrupted import', async () => {
    const { fileAccess } = await createAudioContext(new Map(), new Map([['partial.mp3', 'aud']]));
    expect(fileAccess.storedFiles.size).toBe(0);
  });

  test.each([
    ['unreadable tracks', 'lulltide:1:tracks', '{'],
    ['a newer storage format', 'lulltide:pointer', '{"formatVersion":2}'],
  ])('keeps every file and refuses imports with %s', async (_description, key, json) => {
    const context = await createQueuedContext();
    await context.storage.flush();
    context.values.set(key, json);
    const { fileAccess, importFiles } = await context.relaunch();
    expect(await importFiles(createNumberedFiles(1))).toBe(0);
    expect(fileAccess.storedFiles.size).toBe(3);
  });

  test('keeps the answers about speakers while the tracks are unreadable', async () => {
    const context = await createQueuedContext();
    context.audio.saveSpeaker({ name: 'BT-200', isMat: true });
    await context.storage.flush();
    context.values.set('lulltide:1:tracks', '{');
    const { audio, relaunch } = await context.relaunch();
    audio.setVolume(0.1);
    expect((await relaunch()).getState().knownSpeakers).toEqual([{ name: 'BT-200', isMat: true }]);
  });

  test('stops playback and empties the library after the storage is cleared', async () => {
    const { audio, audioPlayer, storage, getState } = await createQueuedContext();
    audio.setSleepTimer(15);
    audio.play();
    await jest.advanceTimersByTimeAsync(1000);
    await storage.clear();
    await audio.load();
    expect(audioPlayer.isPlaying).toBe(false);
    expect(getState()).toMatchObject({ tracks: [], queue: [], currentTrackId: null, timerMinutes: null });
  });

  test.each([
    [0.1, 0.1],
    [0.9, 0.3],
  ])('restores a saved volume of %d as %d', async (savedVolume, expectedVolume) => {
    const { audio, relaunch } = await createAudioContext();
    audio.setVolume(savedVolume);
    expect((await relaunch()).getState().volume).toBe(expectedVolume);
  });
});

test('the latest answer about a speaker is kept after a relaunch', async () => {
  const { audio, relaunch } = await createAudioContext();
  audio.saveSpeaker({ name: 'BT-200', isMat: false });
  audio.saveSpeaker({ name: 'BT-200', isMat: true });
  expect((await relaunch()).getState().knownSpeakers).toEqual([{ name: 'BT-200', isMat: true }]);
});

test('the monitoring state reaches the player', async () => {
  const { audio, audioPlayer } = await createAudioContext();
  audio.setMonitoringActive(true);
  expect(audioPlayer.isMonitoringActive).toBe(true);
});
