import { isAppIdle } from '@/services/isAppIdle';
import { createFakeAudioFile } from '@/test/fakes/fakeAudioPlayer';

import { installFakeTimersForEachTest, launchPhone, type Phone } from './backup/backupHarness';

installFakeTimersForEachTest();

let phone: Phone;

beforeEach(async () => {
  phone = await launchPhone({ dayCount: 1 });
});

test('the app is idle after a launch', () => {
  expect(isAppIdle(phone)).toBe(true);
});

test('the app is not idle while monitoring', () => {
  phone.monitoring.start();
  expect(isAppIdle(phone)).toBe(false);
});

test('the app is not idle during playback', async () => {
  phone.fileAccess.nextPickedFiles = [createFakeAudioFile('Song.mp3')];
  await phone.audio.importFiles();
  phone.audio.play();
  expect(isAppIdle(phone)).toBe(false);
});

test('the app is not idle with an unsaved write', async () => {
  phone.keyValueStorage.remainingWriteCount = 0;
  await phone.feeding.logFeed();
  expect(isAppIdle(phone)).toBe(false);
});
