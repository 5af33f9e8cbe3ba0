import { DEFAULT_START_AT } from '@/scripts/simulation/simulatedPhone';

import {
  acknowledge,
  advanceSeconds,
  getSoundingTitle,
  getState,
  launchApp,
  phone,
  raiseApnea,
  readEvents,
  readSessions,
  readTimeline,
  startMonitoring,
  throwSimulatedError,
} from './monitoringHarness';

async function killFor(secondCount: number): Promise<void> {
  await phone.kill();
  await advanceSeconds(secondCount);
  await phone.launch();
}

describe('within 10 min of the last save', () => {
  it('continues the session, with the gap as no signal', async () => {
    await startMonitoring();
    await advanceSeconds(30);
    await killFor(9 * 60);
    await advanceSeconds(5);
    expect(await readTimeline()).toEqual([
      ['asleep', 0],
      ['appStopped', 60],
      ['asleep', expect.closeTo(610.5, -0.1)],
    ]);
  });

  it('raises alarms again', async () => {
    await startMonitoring();
    phone.mat.setBreathingRate(0);
    await killFor(60);
    await advanceSeconds(22);
    expect(getSoundingTitle()).toBe('No breathing');
  });

  it('raises the disconnect alarm if the mat is gone', async () => {
    await startMonitoring();
    phone.mat.setPower(false);
    await killFor(60);
    await advanceSeconds(5.25);
    expect(getSoundingTitle()).toBe('Mat disconnected');
  });

  it('silences the watchdog that fired and arms it again', async () => {
    await startMonitoring();
    await killFor(120);
    expect(phone.alarmOutput.firedAlarms).toEqual([]);
    expect(phone.alarmOutput.pendingAlarms[0].at).toBe(Date.now() + 30_000);
  });

  it('resumes monitoring that had no session', async () => {
    await startMonitoring();
    phone.mat.setPresence(false);
    await advanceSeconds(30 * 60);
    await killFor(60);
    await advanceSeconds(2);
    expect(getState()).toMatchObject({ isMonitoring: true, status: 'offMat' });
  });

  it('resumes after the wall clock had been changed', async () => {
    await startMonitoring();
    phone.time.shiftWallClock(3_600_000);
    await advanceSeconds(60);
    await killFor(60);
    await advanceSeconds(2);
    expect(await readSessions()).toMatchObject([{ session: { state: 'active' } }]);
  });
});

describe('an apnea alarm at the time of the kill', () => {
  beforeEach(async () => {
    await startMonitoring();
    phone.deviceControl.setForeground(false);
    await raiseApnea();
    phone.mat.setBreathingRate(40);
  });

  it('sounds again as soon as monitoring resumes', async () => {
    await killFor(5);
    expect(getSoundingTitle()).toBe('No breathing');
  });

  it('still says that breathing had returned', async () => {
    await advanceSeconds(10);
    await killFor(5);
    expect(phone.notifier.delivered[0].body).toContain('Breathing has returned');
  });

  it('logs a later Acknowledge in its own event', async () => {
    await killFor(5);
    acknowledge();
    expect(await readEvents('apnea')).toMatchObject([{ acknowledgedAt: expect.any(Number) }]);
  });

  it('stays silent if it was acknowledged', async () => {
    acknowledge();
    await killFor(5);
    expect(getSoundingTitle()).toBeNull();
  });
});

describe('in the background', () => {
  async function crashRepeatedly(): Promise<void> {
    for (let index = 0; index < 4; index += 1) {
      await killFor(1);
      await advanceSeconds(12);
    }
  }

  beforeEach(async () => {
    await startMonitoring();
    await advanceSeconds(30);
    phone.deviceControl.setForeground(false);
  });

  it('one crash does not sound the watchdog', async () => {
    await killFor(1);
    await advanceSeconds(120);
    expect(phone.alarmOutput.fireHistory).toEqual([]);
  });

  it('crashes too frequent to detect apnea sound the watchdog', async () => {
    await crashRepeatedly();
    expect(phone.alarmOutput.firedAlarms[0]?.title).toBe('Monitoring has stopped');
  });

  it('the watchdog is postponed again once a process has lasted a minute', async () => {
    await crashRepeatedly();
    await advanceSeconds(60);
    expect(phone.alarmOutput.firedAlarms).toEqual([]);
  });

  it('the watchdog is corrected between crashes when the wall clock is set back', async () => {
    await killFor(1);
    await killFor(1);
    phone.time.shiftWallClock(-3_600_000);
    await advanceSeconds(1);
    expect(phone.alarmOutput.pendingAlarms[0].at - Date.now()).toBeLessThanOrEqual(30_000);
  });

  it('a crash does not sound the watchdog if the parent has opened the app since', async () => {
    await killFor(1);
    await killFor(1);
    phone.deviceControl.setForeground(true);
    await advanceSeconds(2);
    phone.deviceControl.setForeground(false);
    await advanceSeconds(120);
    expect(phone.alarmOutput.fireHistory).toEqual([]);
  });

  it('an exception while resuming leaves the watchdog pending', async () => {
    await phone.kill();
    // The first subscription is the mat service's, and the second is that of the resumed run.
    jest
      .spyOn(phone.mat.link, 'onStatus')
      .mockReturnValueOnce(() => {})
      .mockImplementation(throwSimulatedError);
    await expect(phone.launch()).rejects.toThrow();
    expect(phone.alarmOutput.pendingAlarms[0]?.title).toBe('Monitoring has stopped');
  });
});

it('keeps the watchdog in a background launch that finds nothing saved', async () => {
  await launchApp();
  phone.keyValueStorage.areWritesFailing = true;
  phone.services.monitoring.start();
  phone.deviceControl.setForeground(false);
  await killFor(60);
  expect(phone.alarmOutput.firedAlarms[0]?.title).toBe('Monitoring has stopped');
});

describe('later than that', () => {
  const LAST_SAVE_AT = DEFAULT_START_AT + 60_000;

  beforeEach(async () => {
    await startMonitoring();
    await advanceSeconds(30);
  });

  it('interrupts the session at the last saved minute', async () => {
    await killFor(11 * 60);
    expect(await readSessions()).toMatchObject([{ session: { state: 'interrupted', endAt: LAST_SAVE_AT } }]);
  });

  it('says when monitoring stopped', async () => {
    await killFor(11 * 60);
    expect(getState()).toMatchObject({ isMonitoring: false, interruptedAt: LAST_SAVE_AT });
  });

  it('says so on every launch until it is dismissed', async () => {
    await killFor(11 * 60);
    await killFor(1);
    expect(getState().interruptedAt).toBe(LAST_SAVE_AT);
    phone.services.monitoring.dismissInterruption();
    await killFor(1);
    expect(getState().interruptedAt).toBeNull();
  });

  it('silences the watchdog only once the app is in the foreground', async () => {
    phone.deviceControl.setForeground(false);
    await killFor(11 * 60);
    expect(phone.alarmOutput.firedAlarms).not.toEqual([]);
    phone.deviceControl.setForeground(true);
    expect(phone.alarmOutput.firedAlarms).toEqual([]);
  });
});

it('does not resume after Stop', async () => {
  await startMonitoring();
  phone.services.monitoring.stop();
  await killFor(1);
  expect(getState()).toMatchObject({ isMonitoring: false, interruptedAt: null });
});
