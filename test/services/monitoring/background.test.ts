import {
  acknowledge,
  advanceSeconds,
  getSoundingTitle,
  getStartedTitles,
  getState,
  launchApp,
  phone,
  raiseApnea,
  readSessions,
  readTimeline,
  startMonitoring,
} from './monitoringHarness';

function getFiredTitles(): string[] {
  return phone.alarmOutput.fireHistory.map(({ title }) => title);
}

describe('when JS timers never fire', () => {
  beforeEach(async () => {
    await launchApp({}, { keepsConnectPending: true });
    phone.time.areAppTimersRunning = false;
    phone.services.monitoring.start();
    phone.deviceControl.setForeground(false);
    await advanceSeconds(40);
  });

  it('raises apnea on time from the packets', async () => {
    phone.mat.setBreathingRate(0);
    await advanceSeconds(20.25);
    expect(getSoundingTitle()).toBe('No breathing');
  });

  it('sounds an acknowledged apnea again', async () => {
    await raiseApnea();
    acknowledge();
    await advanceSeconds(60.25);
    expect(getSoundingTitle()).toBe('No breathing');
  });

  it('repeats the notification of an alarm', async () => {
    await raiseApnea();
    await advanceSeconds(45);
    expect(phone.notifier.deliveryHistory.filter(({ title }) => title === 'No breathing')).toHaveLength(3);
  });

  it('postpones the watchdog from the packets', async () => {
    await advanceSeconds(600);
    expect(getFiredTitles()).toEqual([]);
  });

  it('has the OS sound the disconnect alarm within 6 s of a dropped link', async () => {
    phone.mat.setPower(false);
    await advanceSeconds(6);
    expect(getFiredTitles()).toEqual(['Mat disconnected']);
  });

  it('has the OS sound an acknowledged disconnect alarm again', async () => {
    phone.mat.setPower(false);
    await advanceSeconds(6);
    phone.deviceControl.setForeground(true);
    acknowledge();
    await advanceSeconds(61);
    expect(getFiredTitles().filter((title) => title === 'Mat disconnected')).toHaveLength(2);
  });

  it('takes the disconnect alarm back when the link returns in time', async () => {
    phone.mat.dropLink();
    await advanceSeconds(20);
    expect(getFiredTitles()).toEqual([]);
  });

  it('has the OS sound the watchdog within 30 s when the mat goes silent', async () => {
    phone.mat.setPower(false, 20_000);
    await advanceSeconds(30);
    expect(getFiredTitles()).toEqual(['Monitoring has stopped']);
  });

  it('raises the disconnect alarm from one stream when the other is silent', async () => {
    phone.mat.setStreamSilent('status', true);
    await advanceSeconds(5.25);
    expect(getSoundingTitle()).toBe('Mat disconnected');
  });

  it('shows no stale reading on the return to the foreground', async () => {
    phone.mat.setPower(false, 20_000);
    await advanceSeconds(15);
    phone.deviceControl.setForeground(true);
    expect(getState()).toMatchObject({ status: 'noSignal', readings: { bpm: null } });
  });

  it('records a gap that times out and ends between two status packets', async () => {
    await advanceSeconds(0.4);
    phone.mat.setStreamSilent('breath', true);
    await advanceSeconds(2.2);
    phone.mat.setStreamSilent('breath', false);
    await advanceSeconds(2);
    expect((await readTimeline()).map(([kind]) => kind)).toEqual(['asleep', 'matSilent', 'asleep']);
  });

  it('attributes the gap to the link after a reconnection', async () => {
    phone.mat.setPower(false);
    await advanceSeconds(120);
    phone.mat.setPower(true);
    await advanceSeconds(5);
    expect(await readTimeline()).toEqual([
      ['asleep', 0],
      ['linkLost', 40],
      ['asleep', 160],
    ]);
  });
});

describe('after a suspension', () => {
  it('records the gap as no signal', async () => {
    await startMonitoring();
    await phone.suspend(120_000);
    await advanceSeconds(5);
    expect(await readTimeline()).toEqual([
      ['asleep', 0],
      ['appStopped', 40],
      ['asleep', expect.closeTo(160.5, -0.1)],
    ]);
  });

  it('raises no breathing alarm for the gap', async () => {
    await startMonitoring();
    await phone.suspend(120_000);
    await advanceSeconds(60);
    expect(getStartedTitles()).not.toContain('No breathing');
  });

  it('interrupts the session from timestamps and starts a new one', async () => {
    await startMonitoring();
    await phone.suspend(30 * 60_000);
    await advanceSeconds(5);
    expect((await readSessions()).map(({ session }) => session.state)).toEqual(['interrupted', 'active']);
  });
});

describe('the foreground service', () => {
  it('runs from Start to Stop', async () => {
    await startMonitoring();
    expect(phone.deviceControl.isBackgroundMonitoring).toBe(true);
    phone.services.monitoring.stop();
    expect(phone.deviceControl.isBackgroundMonitoring).toBe(false);
  });

  it('shows the current status', async () => {
    await startMonitoring();
    phone.mat.setPower(false);
    await advanceSeconds(3);
    expect(phone.deviceControl.backgroundStatus).toBe('No signal');
  });

  describe('when it is refused', () => {
    beforeEach(async () => {
      await launchApp();
      phone.deviceControl.canRunInBackground = false;
      phone.services.monitoring.start();
      await advanceSeconds(1);
    });

    it('is reported in the state', () => {
      expect(getState()).toMatchObject({ isMonitoring: true, canRunInBackground: false });
    });

    it('is requested again on the return to the foreground', async () => {
      phone.deviceControl.canRunInBackground = true;
      phone.deviceControl.setForeground(false);
      phone.deviceControl.setForeground(true);
      await advanceSeconds(0);
      expect(getState().canRunInBackground).toBe(true);
    });
  });
});
