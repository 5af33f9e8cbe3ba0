import { createStoredFileName, createTitle, isResumable, type Track } from '@/domain/audio/track';

const track: Track = { id: 'id', title: 'Rain', fileName: 'id.mp3', durationSec: 180, addedAt: 0 };

test.each([
  ['Berceuse d’été #1 100%.mp3', 'Berceuse d’été #1 100%'],
  ['Cafe\u0301.wav', 'Café'],
  ['Op. 49 No. 4', 'Op. 49 No. 4'],
  ['.mp3', 'Untitled'],
  ['🌙'.repeat(200), '🌙'.repeat(120)],
])('the title of file %# is its name without the extension', (pickedName, expectedTitle) => {
  expect(createTitle(pickedName, [])).toBe(expectedTitle);
});

test('a repeated title gets the first free number', () => {
  expect(createTitle('Rain.wav', [track, { ...track, title: 'Rain (2)' }])).toBe('Rain (3)');
});

test.each([
  ['Été #1 100%.MP3', 'id.mp3'],
  ['../song.m4b', 'id.m4b'],
  ['song.m#3', 'id'],
])('"%s" is stored as "%s"', (pickedName, expectedName) => {
  expect(createStoredFileName('id', pickedName)).toBe(expectedName);
});

test.each([
  ['id.mp3', 599, false],
  ['id.mp3', 600, true],
  ['id.m4b', 60, true],
])('isResumable of %s with %i s is %s', (fileName, durationSec, expected) => {
  expect(isResumable({ ...track, fileName, durationSec })).toBe(expected);
});
