import { formatMinutes, formatStopwatch, formatTemperature, formatTime, UNKNOWN_VALUE } from '@/utils/format';

test.each([
  [41, '41 min'],
  [119.6, '2 h'],
  [624, '10 h 24 min'],
])('%d minutes is "%s"', (minuteCount, expected) => {
  expect(formatMinutes(minuteCount)).toBe(expected);
});

test.each([
  [-1, '0:00'],
  [24.9, '0:24'],
  [3723, '1:02:03'],
])('%d seconds is "%s"', (secondCount, expected) => {
  expect(formatStopwatch(secondCount)).toBe(expected);
});

test.each([
  [true, '19:40'],
  [false, '7:40 PM'],
])('a time with uses24HourClock %s is "%s"', (uses24HourClock, expected) => {
  expect(formatTime(new Date('2027-01-11T19:40'), uses24HourClock)).toBe(expected);
});

test('an unknown temperature is a dash', () => {
  expect(formatTemperature(null, 'C')).toBe(UNKNOWN_VALUE);
});
