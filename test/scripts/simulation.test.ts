import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import * as alarmRules from '@/domain/monitoring/alarmRules';
import { simulateNight } from '@/scripts/simulation/night';
import * as scheduledAlarms from '@/services/alarms/scheduledAlarms';

afterEach(() => jest.restoreAllMocks());

it.each([1, 2, 3, 4, 5])('finds no violation in the night with seed %i', async (seed) => {
  expect((await simulateNight(seed, HOUR_MS)).violations).toEqual([]);
});

it('gives equal results for equal seeds', async () => {
  expect(await simulateNight(9, 20 * MINUTE_MS)).toEqual(await simulateNight(9, 20 * MINUTE_MS));
});

it('detects an app whose alarms make no sound', async () => {
  jest.spyOn(alarmRules, 'getSoundingAlarm').mockReturnValue(null);
  expect((await simulateNight(1, HOUR_MS)).violations[0]).toMatch(/No (apnea|disconnect) alarm/);
});

it('detects an app without a watchdog', async () => {
  jest.spyOn(scheduledAlarms, 'createScheduledAlarms').mockReturnValue({
    postponeWatchdogIfDue: jest.fn(),
    scheduleDisconnectAlarm: jest.fn(),
    cancelWatchdog: jest.fn(),
  });
  expect((await simulateNight(1, MINUTE_MS)).violations[0]).toContain('watchdog');
});
