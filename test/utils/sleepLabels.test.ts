import { buildEvent, buildSession, parseTime } from '@/test/domain/sleep/sleepBuilders';
import { formatEventSummary, formatSessionTitle } from '@/utils/sleepLabels';

test('an event summary names awakenings first and then alarms, most serious first', () => {
  const events = [buildEvent('disconnect', 1), buildEvent('disconnect', 2), buildEvent('slow'), buildEvent('wake')];
  const session = buildSession(
    0,
    [
      ['asleep', 60],
      ['awake', 5],
    ],
    events,
  );
  expect(formatEventSummary([session])).toBe('Woke once · 1 slow breathing · 2 disconnections');
});

test.each([
  ['2027-01-11T02:00', 'Sunday night'],
  ['2027-01-11T13:00', 'Monday nap'],
  ['2027-01-11T20:00', 'Monday night'],
])('a session from %s is titled "%s"', (start, expectedTitle) => {
  expect(formatSessionTitle(buildSession(parseTime(start), [['asleep', 60]]))).toBe(expectedTitle);
});
