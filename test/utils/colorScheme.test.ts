import { isNightTime, selectColorScheme } from '@/utils/colorScheme';

test.each([
  ['21:59', false],
  ['22:00', true],
  ['06:59', true],
  ['07:00', false],
])('%s is night: %s', (time, expected) => {
  expect(isNightTime(new Date(`2027-01-11T${time}`).getTime())).toBe(expected);
});

test.each([
  ['darkAtNight', 'light', true, 'dark'],
  ['darkAtNight', 'light', false, 'light'],
  ['darkAtNight', 'dark', false, 'dark'],
  ['system', 'light', true, 'light'],
  ['light', 'dark', true, 'light'],
  ['dark', 'light', false, 'dark'],
])('appearance %s with a %s system and night %s is %s', (appearance, systemScheme, isNight, expected) => {
  expect(selectColorScheme(appearance, systemScheme, isNight)).toBe(expected);
});
