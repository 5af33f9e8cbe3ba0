import {
  acknowledge,
  advanceSeconds,
  advanceUntilAlarm,
  findAlarm,
  getSoundingTitle,
  getStartedTitles,
  getState,
  phone,
  raiseApnea,
  readEvents,
  startMonitoring,
} from './monitoringHarness';

async function acknowledgeApnea(): Promise<void> {
  await startMonitoring();
  await raiseApnea();
  acknowledge();
}

it('stops the sound and logs the time', async () => {
  await acknowledgeApnea();
  expect(getSoundingTitle()).toBeNull();
  expect(await readEvents('apnea')).toMatchObject([{ acknowledgedAt: Date.now() }]);
});

it('silences every alarm raised so far', async () => {
  await startMonitoring();
  phone.mat.setBattery(9);
  await raiseApnea();
  acknowledge();
  expect(getState().alarms.filter(({ isSounding }) => isSounding)).toEqual([]);
});

it('is ignored for 1 s after a higher alarm replaces the one shown', async () => {
  await startMonitoring();
  phone.mat.startSteadyBreathing(15);
  await advanceUntilAlarm('slow');
  phone.mat.setBreathingRate(0);
  await advanceUntilAlarm('apnea');
  await advanceSeconds(0.8);
  acknowledge();
  expect(getSoundingTitle()).toBe('No breathing');
  await advanceSeconds(0.2);
  acknowledge();
  expect(getSoundingTitle()).toBeNull();
});

it('is ignored for 1 s after a new apnea replaces one that had cleared', async () => {
  await startMonitoring({ apneaSeconds: 10 });
  await raiseApnea();
  phone.mat.setBreathingRate(40);
  await advanceSeconds(20);
  phone.mat.setBreathingRate(0);
  while (findAlarm('apnea')?.clearedAt !== null) await advanceSeconds(0.2);
  acknowledge();
  expect(getSoundingTitle()).toBe('No breathing');
});

it('keeps a continuing condition in the state with a countdown', async () => {
  await acknowledgeApnea();
  expect(findAlarm('apnea')).toMatchObject({ isSounding: false, realarmAt: Date.now() + 60_000 });
});

it('sounds a continuing apnea again after 60 s', async () => {
  await acknowledgeApnea();
  await advanceSeconds(59.9);
  expect(getSoundingTitle()).toBeNull();
  await advanceSeconds(0.35);
  expect(getSoundingTitle()).toBe('No breathing');
});

it('logs an apnea that sounds again as one event', async () => {
  await acknowledgeApnea();
  await advanceUntilAlarm('apnea', 61);
  expect(await readEvents('apnea')).toHaveLength(1);
});

it('removes the alarm once its condition clears', async () => {
  await acknowledgeApnea();
  phone.mat.setBreathingRate(40);
  await advanceSeconds(90);
  expect(getState().alarms).toEqual([]);
  expect(await readEvents('apnea')).toMatchObject([{ endAt: expect.any(Number) }]);
});

it('sounds a new pause within 60 s if the previous one had cleared', async () => {
  await acknowledgeApnea();
  phone.mat.setBreathingRate(40);
  await advanceSeconds(10);
  phone.mat.setBreathingRate(0);
  await advanceSeconds(21);
  expect(getSoundingTitle()).toBe('No breathing');
});

it('suspends the countdown while the baby is off the mat', async () => {
  await acknowledgeApnea();
  phone.mat.setPresence(false);
  await advanceSeconds(120);
  expect(findAlarm('apnea')).toMatchObject({ isSounding: false, realarmAt: null });
});

it('continues a suspended countdown from where it stopped', async () => {
  await acknowledgeApnea();
  await advanceSeconds(40);
  phone.mat.setPresence(false);
  await advanceSeconds(120);
  phone.mat.setPresence(true);
  await advanceSeconds(18);
  expect(getSoundingTitle()).toBeNull();
  await advanceSeconds(3);
  expect(getSoundingTitle()).toBe('No breathing');
});

it.each([
  ['Stop', () => phone.services.monitoring.stop()],
  ['signal loss', () => phone.mat.setPower(false)],
])('raises no breathing alarm from stale data after %s', async (_name, endData) => {
  await acknowledgeApnea();
  phone.alarmOutput.startHistory.length = 0;
  endData();
  await advanceSeconds(15 * 60);
  expect(getStartedTitles().filter((title) => title !== 'Mat disconnected')).toEqual([]);
});

it('drops an acknowledged breathing alarm when the session ends', async () => {
  await acknowledgeApnea();
  phone.mat.setPresence(false);
  await advanceSeconds(5 * 60 + 2);
  expect(getState().alarms).toEqual([]);
});

it('logs an Acknowledge that comes after the session has ended', async () => {
  await startMonitoring();
  await raiseApnea();
  phone.mat.setPresence(false);
  await advanceSeconds(6 * 60);
  acknowledge();
  await advanceSeconds(0);
  expect(await readEvents('apnea')).toMatchObject([{ acknowledgedAt: Date.now() }]);
});
