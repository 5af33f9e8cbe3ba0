import { UNKNOWN_READINGS } from '@/domain/monitoring/status';

import {
  acknowledge,
  advanceSeconds,
  advanceUntilAlarm,
  findAlarm,
  getShownAlarmType,
  getSoundingTitle,
  getStartedTitles,
  getState,
  phone,
  startMonitoring,
} from './monitoringHarness';

describe.each([
  ['breath', 2],
  ['status', 3],
] as const)('the %s stream', (stream, timeoutSec) => {
  it(`reads "No signal" with dashes after ${timeoutSec} s of silence`, async () => {
    await startMonitoring();
    phone.mat.setStreamSilent(stream, true);
    await advanceSeconds(timeoutSec - 0.1);
    expect(getState().status).toBe('normal');
    await advanceSeconds(0.35);
    expect(getState()).toMatchObject({ status: 'noSignal', readings: UNKNOWN_READINGS });
  });

  it('raises the disconnect alarm after 5 s of silence', async () => {
    await startMonitoring();
    phone.mat.setStreamSilent(stream, true);
    await advanceSeconds(4.9);
    expect(getSoundingTitle()).toBeNull();
    await advanceSeconds(0.35);
    expect(findAlarm('disconnect')).toMatchObject({ isSounding: true, cause: 'matSilent' });
  });

  it('does not count malformed packets as signal', async () => {
    await startMonitoring();
    phone.mat.setStreamMalformed(stream, true);
    await advanceSeconds(5.25);
    expect(getShownAlarmType()).toBe('disconnect');
  });

  it('never reports its silence as apnea', async () => {
    await startMonitoring({ apneaSeconds: 10 });
    phone.mat.setStreamSilent(stream, true);
    await advanceSeconds(120);
    phone.mat.setStreamSilent(stream, false);
    await advanceSeconds(60);
    expect(getStartedTitles()).toEqual(['Mat disconnected']);
  });
});

describe('the disconnect alarm', () => {
  it('does not wait for a disconnect event that is 20 s late', async () => {
    await startMonitoring();
    phone.mat.setPower(false, 20_000);
    await advanceSeconds(5.25);
    expect(getSoundingTitle()).toBe('Mat disconnected');
  });

  it.each([
    ['linkLost', () => phone.mat.setPower(false)],
    ['bluetoothOff', () => phone.mat.setBluetoothState('off')],
  ])('has the cause %s', async (cause, dropLink) => {
    await startMonitoring();
    dropLink();
    expect(await advanceUntilAlarm('disconnect')).toMatchObject({ cause });
  });

  it('does not name Bluetooth while iOS has not yet reported its state', async () => {
    await startMonitoring();
    phone.mat.setBluetoothState('undetermined');
    expect((await advanceUntilAlarm('disconnect')).cause).toBe('linkLost');
  });

  it('stops naming Bluetooth once it is on again', async () => {
    await startMonitoring();
    phone.mat.setBluetoothState('off');
    await advanceUntilAlarm('disconnect');
    phone.mat.setPower(false);
    phone.mat.setBluetoothState('ready');
    expect(findAlarm('disconnect')?.cause).toBe('linkLost');
  });

  it('ends by itself when the signal returns', async () => {
    await startMonitoring();
    phone.mat.setPower(false);
    await advanceUntilAlarm('disconnect');
    phone.mat.setPower(true);
    await advanceSeconds(7);
    expect(getSoundingTitle()).toBeNull();
    expect(getState()).toMatchObject({ status: 'normal', alarms: [] });
  });

  it('sounds again 60 s after every Acknowledge, also once the session is interrupted', async () => {
    await startMonitoring();
    phone.mat.setPower(false);
    await advanceUntilAlarm('disconnect');
    for (let minuteCount = 0; minuteCount < 12; minuteCount += 1) {
      acknowledge();
      await advanceSeconds(60.25);
    }
    expect(getStartedTitles()).toEqual(Array(13).fill('Mat disconnected'));
  });

  it('is not postponed by one stray packet every 4 s', async () => {
    await startMonitoring();
    for (let packetCount = 0; packetCount < 5; packetCount += 1) {
      phone.mat.setStreamSilent('breath', true);
      await advanceSeconds(3.8);
      phone.mat.setStreamSilent('breath', false);
      await advanceSeconds(0.2);
    }
    expect(getStartedTitles()).toEqual(['Mat disconnected']);
    expect(getSoundingTitle()).toBe('Mat disconnected');
  });

  it('stays silent for an outage of 4 s', async () => {
    await startMonitoring();
    phone.mat.setStreamSilent('breath', true);
    await advanceSeconds(4);
    phone.mat.setStreamSilent('breath', false);
    await advanceSeconds(30);
    expect(getStartedTitles()).toEqual([]);
    expect(phone.alarmOutput.fireHistory).toEqual([]);
  });

  it('is not also fired by the OS while the app runs', async () => {
    await startMonitoring();
    phone.mat.setPower(false);
    await advanceSeconds(120);
    expect(phone.alarmOutput.fireHistory).toEqual([]);
  });
});

describe('recovery', () => {
  it.each([
    ['the link flaps', (isUp: boolean) => phone.mat.setPower(isUp)],
    ['Bluetooth is toggled', (isUp: boolean) => phone.mat.setBluetoothState(isUp ? 'ready' : 'off')],
  ])('receives each sample once after %s 50 times', async (_name, setLink) => {
    await startMonitoring();
    for (let flapCount = 0; flapCount < 50; flapCount += 1) {
      setLink(false);
      await advanceSeconds(1);
      setLink(true);
      await advanceSeconds(2);
    }
    await advanceSeconds(60);
    let sampleCount = 0;
    phone.services.monitoring.onWaveformSamples((samples) => (sampleCount += samples.length));
    await advanceSeconds(10);
    expect(sampleCount).toBe(250);
    expect(getState().status).toBe('normal');
  });
});
