import {
  advanceSeconds,
  getStartedTitles,
  getState,
  launchApp,
  phone,
  raiseApnea,
  readSessions,
  readTimeline,
  startMonitoring,
} from './monitoringHarness';

async function readSessionStates(): Promise<string[]> {
  return (await readSessions()).map(({ session }) => session.state);
}

describe('Start and Stop', () => {
  it('reads "Finding breathing" without a rate at first', async () => {
    await launchApp();
    phone.services.monitoring.start();
    await advanceSeconds(1);
    expect(getState()).toMatchObject({ isMonitoring: true, status: 'finding', readings: { bpm: null } });
  });

  it('shows the readings of normal breathing', async () => {
    await startMonitoring();
    expect(getState().status).toBe('normal');
    expect(getState().readings).toMatchObject({ bpm: expect.closeTo(40, -0.8), tempC: 19.4, matBatteryPercent: 82 });
  });

  it('ends the session at Stop', async () => {
    await startMonitoring();
    phone.services.monitoring.stop();
    expect(await readSessions()).toMatchObject([{ session: { state: 'ended', endAt: Date.now() } }]);
  });

  it('ignores a second Start', async () => {
    await startMonitoring();
    phone.services.monitoring.start();
    expect(await readSessionStates()).toEqual(['active']);
  });

  it('refuses to start without a paired mat', async () => {
    await launchApp();
    await phone.services.mat.forgetMat();
    expect(() => phone.services.monitoring.start()).toThrow('without a paired mat');
  });

  it('publishes the state once a second while nothing changes', async () => {
    await startMonitoring();
    const listener = jest.fn();
    phone.services.monitoring.store.subscribe(listener);
    await advanceSeconds(60);
    expect(listener).toHaveBeenCalledTimes(60);
  });

  it('keeps the duration of a session when the wall clock changes', async () => {
    await startMonitoring();
    phone.time.shiftWallClock(-3_600_000);
    await advanceSeconds(140);
    phone.services.monitoring.stop();
    expect(await readSessions()).toMatchObject([{ session: { asleepMinutes: 3 } }]);
  });
});

describe('off the mat', () => {
  beforeEach(async () => {
    await startMonitoring();
    phone.mat.setPresence(false);
  });

  it('is shown on the first status packet, without a rate', async () => {
    await advanceSeconds(1);
    expect(getState()).toMatchObject({ status: 'offMat', readings: { bpm: null } });
  });

  it('raises no alarm', async () => {
    await advanceSeconds(10 * 60);
    expect(getStartedTitles()).toEqual([]);
  });

  it('draws no waveform', async () => {
    await advanceSeconds(1);
    const listener = jest.fn();
    phone.services.monitoring.onWaveformSamples(listener);
    await advanceSeconds(5);
    expect(listener).not.toHaveBeenCalled();
  });

  it('is a segment of the session if it lasts under 5 min', async () => {
    await advanceSeconds(298);
    phone.mat.setPresence(true);
    await advanceSeconds(5);
    expect(await readTimeline()).toEqual([
      ['asleep', 0],
      ['offMat', 41],
      ['asleep', 339],
    ]);
  });

  it('ends the session at the lift after 5 min, and monitoring stays on', async () => {
    const liftedAt = Date.now() + 1000;
    await advanceSeconds(302);
    expect(await readSessions()).toMatchObject([{ session: { state: 'ended', endAt: liftedAt } }]);
    expect(getState().isMonitoring).toBe(true);
  });

  it('ends the session after 5 min even if the link drops meanwhile', async () => {
    await advanceSeconds(200);
    phone.mat.setPower(false);
    await advanceSeconds(3);
    phone.mat.setPower(true);
    await advanceSeconds(99);
    expect(await readSessionStates()).toEqual(['ended']);
  });

  it('monitors a baby who is put back after 25 min, without a tap', async () => {
    await advanceSeconds(25 * 60);
    phone.mat.setPresence(true);
    await advanceSeconds(10);
    await raiseApnea();
    expect(await readSessionStates()).toEqual(['ended', 'active']);
  });
});

it('starts the session when the baby is put on a mat that was empty at Start', async () => {
  await launchApp();
  phone.mat.setPresence(false);
  await advanceSeconds(1);
  phone.services.monitoring.start();
  await advanceSeconds(120);
  phone.mat.setPresence(true);
  await advanceSeconds(1);
  expect(await readSessions()).toMatchObject([{ session: { startAt: Date.now() } }]);
});

describe('without signal', () => {
  beforeEach(async () => {
    await startMonitoring({}, { keepsConnectPending: true });
    phone.mat.setPower(false);
  });

  it('records the gap from the last packet', async () => {
    await advanceSeconds(60);
    phone.mat.setPower(true);
    await advanceSeconds(5);
    expect(await readTimeline()).toEqual([
      ['asleep', 0],
      ['linkLost', 40],
      ['asleep', 100],
    ]);
  });

  it('keeps the most specific cause of a gap', async () => {
    await advanceSeconds(10);
    phone.mat.setBluetoothState('off');
    await advanceSeconds(10);
    phone.mat.setBluetoothState('ready');
    await advanceSeconds(10);
    expect(await readTimeline()).toEqual([
      ['asleep', 0],
      ['bluetoothOff', 40],
    ]);
  });

  it('interrupts the session after 10 min', async () => {
    await advanceSeconds(599);
    expect(await readSessionStates()).toEqual(['active']);
    await advanceSeconds(2);
    expect(await readSessionStates()).toEqual(['interrupted']);
  });

  it('starts a new session when the signal returns after that', async () => {
    await advanceSeconds(20 * 60);
    phone.mat.setPower(true);
    await advanceSeconds(5);
    expect(await readSessionStates()).toEqual(['interrupted', 'active']);
  });
});
