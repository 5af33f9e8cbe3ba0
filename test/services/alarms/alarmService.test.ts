import { ALARM_SOUNDS } from '@/domain/settings/settings';

import {
  acknowledge,
  advanceSeconds,
  advanceUntilAlarm,
  getShownAlarmType,
  getSoundingTitle,
  getStartedTitles,
  launchApp,
  phone,
  raiseApnea,
  startMonitoring,
} from '../monitoring/monitoringHarness';

describe('the sound', () => {
  it.each(ALARM_SOUNDS)('is the chosen one, %s', async (alarmSound) => {
    await startMonitoring({ alarmSound });
    await raiseApnea();
    expect(phone.alarmOutput.soundingAlarm?.sound).toBe(alarmSound);
  });

  it.each([true, false])('follows the volume override %s', async (isVolumeOverrideEnabled) => {
    await startMonitoring({ isVolumeOverrideEnabled });
    await raiseApnea();
    expect(phone.alarmOutput.soundingAlarm?.shouldRaiseVolume).toBe(isVolumeOverrideEnabled);
  });

  it('is as loud for a lost signal on a muted phone as for apnea', async () => {
    await startMonitoring();
    phone.alarmOutput.setStatus({ volume: 0 });
    phone.mat.setPower(false);
    await advanceUntilAlarm('disconnect');
    expect(phone.alarmOutput.soundingAlarm).toMatchObject({ sound: 'pulse', shouldRaiseVolume: true });
  });

  it('is the softer tone at the current volume for a wake alert', async () => {
    await startMonitoring();
    phone.mat.setMotion(120);
    await advanceUntilAlarm('wake');
    expect(phone.alarmOutput.soundingAlarm).toMatchObject({ sound: 'wake', shouldRaiseVolume: false });
  });

  it('is not restarted by an alarm of lower priority', async () => {
    await startMonitoring();
    await raiseApnea();
    phone.alarmOutput.startHistory.length = 0;
    phone.mat.setPower(false);
    await advanceUntilAlarm('disconnect');
    expect(getStartedTitles()).toEqual([]);
  });

  it('returns to the next alarm when the highest one ends', async () => {
    await startMonitoring();
    phone.mat.setBattery(5);
    await advanceUntilAlarm('battery');
    phone.mat.setPower(false);
    await advanceUntilAlarm('disconnect');
    phone.mat.setPower(true);
    await advanceSeconds(10);
    expect(getStartedTitles()).toEqual(['Battery low', 'Mat disconnected', 'Battery low']);
  });

  it('ends at Stop', async () => {
    await startMonitoring();
    await raiseApnea();
    phone.services.monitoring.stop();
    expect(getSoundingTitle()).toBeNull();
  });

  it('ducks the audio on the mat speaker until Acknowledge', async () => {
    await startMonitoring();
    phone.alarmOutput.setStatus({ mediaOutput: { kind: 'bluetooth', name: 'Lulltide Mat 3B92' } });
    const setDucked = jest.spyOn(phone.services.audio, 'setDucked');
    await raiseApnea();
    expect(setDucked).toHaveBeenLastCalledWith(true);
    acknowledge();
    expect(setDucked).toHaveBeenLastCalledWith(false);
  });
});

describe('the notification', () => {
  async function raiseApneaInBackground(): Promise<void> {
    await startMonitoring({ alarmSound: 'siren' });
    phone.deviceControl.setForeground(false);
    await raiseApnea();
  }

  it('is posted with sound in the background, whether or not playback works', async () => {
    await raiseApneaInBackground();
    expect(phone.notifier.delivered).toMatchObject([{ kind: 'alarm', title: 'No breathing', sound: 'siren' }]);
  });

  it('is not posted in the foreground', async () => {
    await startMonitoring();
    await raiseApnea();
    expect(phone.notifier.deliveryHistory).toEqual([]);
  });

  it('is posted when the app leaves the foreground during an alarm', async () => {
    await startMonitoring();
    await raiseApnea();
    phone.deviceControl.setForeground(false);
    expect(phone.notifier.delivered).toMatchObject([{ title: 'No breathing' }]);
  });

  it('is repeated every 20 s', async () => {
    await raiseApneaInBackground();
    await advanceSeconds(65);
    expect(phone.notifier.deliveryHistory.filter(({ title }) => title === 'No breathing')).toHaveLength(4);
  });

  it('says when breathing has returned', async () => {
    await raiseApneaInBackground();
    phone.mat.setBreathingRate(40);
    await advanceSeconds(10);
    expect(phone.notifier.delivered[0].body).toContain('Breathing has returned');
  });

  it('is withdrawn by Acknowledge', async () => {
    await raiseApneaInBackground();
    acknowledge();
    await advanceSeconds(45);
    expect(phone.notifier.delivered).toEqual([]);
  });

  it('leaves the alarm sounding when it is tapped', async () => {
    await raiseApneaInBackground();
    phone.notifier.tap('alarm');
    phone.deviceControl.setForeground(true);
    expect(getShownAlarmType()).toBe('apnea');
  });

  it('is not needed for the sound', async () => {
    await launchApp();
    await phone.kill();
    phone.notifier.schedule = () => Promise.reject(new Error('Simulated notification failure.'));
    await phone.launch();
    phone.services.monitoring.start();
    phone.deviceControl.setForeground(false);
    await raiseApnea();
    expect(getSoundingTitle()).toBe('No breathing');
  });
});

describe('the watchdog', () => {
  it('is due 30 s after Start, with the chosen sound', async () => {
    await launchApp({ alarmSound: 'bells' });
    phone.services.monitoring.start();
    const expectedAlarm = { title: 'Monitoring has stopped', at: Date.now() + 30_000, sound: 'bells' };
    expect(phone.alarmOutput.pendingAlarms[0]).toMatchObject(expectedAlarm);
  });

  it('is postponed every 10 s', async () => {
    await startMonitoring();
    const dueAt = phone.alarmOutput.pendingAlarms[0].at;
    await advanceSeconds(9);
    expect(phone.alarmOutput.pendingAlarms[0].at).toBe(dueAt);
    await advanceSeconds(1);
    expect(phone.alarmOutput.pendingAlarms[0].at).toBe(dueAt + 10_000);
  });

  it('is corrected by the next packet after the wall clock is set back', async () => {
    await startMonitoring();
    phone.time.shiftWallClock(-3_600_000);
    await advanceSeconds(0.2);
    expect(phone.alarmOutput.pendingAlarms[0].at).toBe(Date.now() + 30_000);
  });

  it('fires with follow-ups after a kill', async () => {
    await startMonitoring();
    const killedAt = Date.now();
    await phone.kill();
    await advanceSeconds(3600);
    expect(phone.alarmOutput.fireHistory.map(({ at }) => (at - killedAt) / 1000)).toEqual([30, 60, 120, 300, 600]);
  });

  it('is cancelled by Stop, as is a scheduled disconnect alarm', async () => {
    await startMonitoring();
    phone.mat.setPower(false);
    phone.services.monitoring.stop();
    await advanceSeconds(3600);
    expect(phone.alarmOutput.fireHistory).toEqual([]);
  });

  it('leaves at most 10 requests pending with the OS', async () => {
    await startMonitoring();
    phone.deviceControl.setForeground(false);
    await raiseApnea();
    phone.mat.setPower(false);
    expect(phone.alarmOutput.pendingAlarms.length + phone.notifier.pending.length).toBeLessThanOrEqual(10);
  });
});

describe('the test alarm', () => {
  it('sounds on the real alarm path', async () => {
    await launchApp();
    phone.services.alarms.startTest('bells');
    expect(phone.alarmOutput.soundingAlarm).toEqual({ title: 'Test alarm', sound: 'bells', shouldRaiseVolume: true });
    expect(phone.services.alarms.store.getState().testSound).toBe('bells');
  });

  it.each([
    ['after 5 s', () => advanceSeconds(5)],
    ['on request', () => phone.services.alarms.stopTest()],
    ['in the background', () => phone.deviceControl.setForeground(false)],
  ])('stops %s', async (_description, endTest) => {
    await launchApp();
    phone.services.alarms.startTest('bells');
    await endTest();
    expect(getSoundingTitle()).toBeNull();
    expect(phone.services.alarms.store.getState().testSound).toBeNull();
  });

  it('cannot replace or stop a real alarm', async () => {
    await startMonitoring();
    await raiseApnea();
    phone.services.alarms.startTest('bells');
    phone.services.alarms.stopTest();
    expect(getSoundingTitle()).toBe('No breathing');
  });

  it('is replaced by a real alarm, which outlasts it', async () => {
    await startMonitoring();
    phone.services.alarms.startTest('bells');
    phone.mat.setBattery(5);
    await advanceSeconds(10);
    expect(getSoundingTitle()).toBe('Battery low');
  });
});
