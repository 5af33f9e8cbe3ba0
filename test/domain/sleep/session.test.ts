import { getGaps, getWatchedPercent } from '@/domain/sleep/gaps';
import { getNightRange, getNightSessions } from '@/domain/sleep/night';
import { getScoreDeductions } from '@/domain/sleep/qualityScore';
import { MINUTE_MS } from '@/domain/time';

import { buildEvent, buildSegments, buildSession, parseTime } from './sleepBuilders';

describe('the quality score', () => {
  test.each([
    ['apnea', 90],
    ['slow', 97],
    ['fast', 97],
    ['disconnect', 100],
    ['battery', 100],
  ] as const)('with one %s event is %i', (type, expectedScore) => {
    expect(buildSession(0, [['asleep', 60]], [buildEvent(type)]).qualityScore).toBe(expectedScore);
  });

  test('loses 5 points for each awakening', () => {
    expect(
      buildSession(0, [
        ['asleep', 60],
        ['awake', 5],
        ['asleep', 60],
        ['awake', 5],
      ]).qualityScore,
    ).toBe(90);
  });

  test('loses a point for every 2 minutes off the mat', () => {
    expect(
      buildSession(0, [
        ['asleep', 60],
        ['offMat', 4],
        ['asleep', 60],
      ]).qualityScore,
    ).toBe(98);
  });

  test('stops at 0', () => {
    const events = Array.from({ length: 11 }, (_, index) => buildEvent('apnea', index));
    expect(buildSession(0, [['asleep', 60]], events).qualityScore).toBe(0);
  });

  test('lists only the deductions that cost points', () => {
    const session = buildSession(
      0,
      [
        ['asleep', 60],
        ['awake', 5],
      ],
      [buildEvent('slow')],
    );
    expect(getScoreDeductions(session)).toEqual([
      { reason: 'awakening', count: 1, points: 5 },
      { reason: 'slow', count: 1, points: 3 },
    ]);
  });
});

test('an awake period that a gap interrupts is one awakening', () => {
  expect(
    buildSession(0, [
      ['asleep', 60],
      ['awake', 5],
      ['offMat', 2],
      ['awake', 5],
    ]).awakenings,
  ).toBe(1);
});

describe('gaps', () => {
  test('are the times without signal or off the mat, each with its cause', () => {
    expect(
      getGaps(
        buildSegments(0, [
          ['asleep', 1],
          ['noSignal', 1],
          ['awake', 1],
          ['offMat', 1],
        ]),
      ),
    ).toEqual([
      { cause: 'linkLost', startAt: MINUTE_MS, endAt: 2 * MINUTE_MS },
      { cause: 'offMat', startAt: 3 * MINUTE_MS, endAt: 4 * MINUTE_MS },
    ]);
  });

  test('are left out of the watched share', () => {
    expect(
      getWatchedPercent([
        buildSession(0, [
          ['asleep', 70],
          ['awake', 10],
          ['noSignal', 15],
          ['offMat', 5],
        ]),
      ]),
    ).toBe(80);
  });

  test('keep the watched share below 100 however short they are', () => {
    expect(
      getWatchedPercent([
        buildSession(0, [
          ['asleep', 600],
          ['noSignal', 0.05],
        ]),
      ]),
    ).toBe(99);
  });
});

test('a night has the sessions between its feeds and not the naps around it', () => {
  const [eveningNap, firstPart, secondPart, morningNap] = [
    buildSession(parseTime('2027-01-10T18:00'), [['asleep', 70]]),
    buildSession(parseTime('2027-01-10T19:40'), [['asleep', 200]]),
    buildSession(parseTime('2027-01-11T03:00'), [['asleep', 270]]),
    buildSession(parseTime('2027-01-11T08:30'), [['asleep', 60]]),
  ];
  const night = getNightRange(parseTime('2027-01-11T19:42'));
  expect(getNightSessions([eveningNap, firstPart, secondPart, morningNap], night)).toEqual([firstPart, secondPart]);
});
