import {
  acknowledge,
  advanceSeconds,
  advanceUntilAlarm,
  findAlarm,
  getShownAlarmType,
  getSoundingTitle,
  getStartedTitles,
  getState,
  launchApp,
  phone,
  raiseApnea,
  readEvents,
  startMonitoring,
} from './monitoringHarness';

describe('apnea', () => {
  it.each([10, 20, 30])('sounds within 250 ms of %i s after the last breath', async (apneaSeconds) => {
    await startMonitoring({ apneaSeconds });
    const { startAt, raisedAt } = await raiseApnea();
    const soundedAt = phone.alarmOutput.startHistory.find(({ title }) => title === 'No breathing')?.at;
    expect(soundedAt).toBe(raisedAt);
    expect(raisedAt - startAt - apneaSeconds * 1000).toBeGreaterThanOrEqual(-1);
    expect(raisedAt - startAt - apneaSeconds * 1000).toBeLessThanOrEqual(250);
  });

  it('is postponed by exactly the length of an outage', async () => {
    await startMonitoring();
    phone.mat.setBreathingRate(0);
    await advanceSeconds(5);
    phone.mat.setStreamSilent('breath', true);
    await advanceSeconds(4);
    phone.mat.setStreamSilent('breath', false);
    const { startAt, raisedAt } = await advanceUntilAlarm('apnea');
    expect(raisedAt - startAt).toBeGreaterThanOrEqual(24_000);
    expect(raisedAt - startAt).toBeLessThanOrEqual(24_200);
  });

  it('is armed from Start, before any breath', async () => {
    await launchApp();
    phone.mat.setBreathingRate(0);
    await advanceSeconds(3);
    phone.services.monitoring.start();
    await advanceSeconds(20.25);
    expect(getShownAlarmType()).toBe('apnea');
  });

  it('applies a changed delay to the pause in progress', async () => {
    await startMonitoring();
    phone.mat.setBreathingRate(0);
    await advanceSeconds(12);
    void phone.services.settings.updateSettings({ apneaSeconds: 10 });
    expect(getShownAlarmType()).toBe('apnea');
  });

  it('keeps sounding when breathing returns, and is marked as cleared', async () => {
    await startMonitoring();
    await raiseApnea();
    phone.mat.setBreathingRate(40);
    await advanceSeconds(10);
    expect(findAlarm('apnea')).toMatchObject({ isSounding: true, clearedAt: expect.any(Number) });
  });

  it.each([
    ['presence', () => phone.mat.setPresence(false)],
    ['the signal', () => phone.mat.setPower(false)],
  ])('keeps sounding, and is not cleared, when %s is lost until the session ends', async (_name, loseInput) => {
    await startMonitoring();
    await raiseApnea();
    loseInput();
    await advanceSeconds(11 * 60);
    expect(getSoundingTitle()).toBe('No breathing');
    expect(findAlarm('apnea')?.clearedAt).toBeNull();
  });

  it.each([
    ['the link', (isUp: boolean) => phone.mat.setPower(isUp)],
    ['presence', (isUp: boolean) => phone.mat.setPresence(isUp)],
  ])('comes while %s flaps', async (_name, setInput) => {
    await startMonitoring({}, { keepsConnectPending: true });
    phone.mat.setBreathingRate(0);
    for (let flapCount = 0; flapCount < 6; flapCount += 1) {
      await advanceSeconds(4.3);
      setInput(false);
      await advanceSeconds(3.3);
      setInput(true);
    }
    expect(getShownAlarmType()).toBe('apnea');
  });

  it.each([
    ['bursts', { burstIntervalMs: 1600 }],
    ['lost packets', { lossRate: 0.3 }],
  ])('is on time with %s', async (_name, faults) => {
    await startMonitoring();
    Object.assign(phone.mat.channel, faults);
    await advanceSeconds(30);
    phone.mat.setBreathingRate(0);
    await advanceSeconds(20.45);
    expect(getShownAlarmType()).toBe('apnea');
  });

  it.each([-1, 1])('is neither early nor late when the wall clock moves by %i h', async (hourCount) => {
    await startMonitoring();
    phone.mat.setBreathingRate(0);
    await advanceSeconds(5);
    phone.time.shiftWallClock(hourCount * 3_600_000);
    await advanceSeconds(12);
    expect(findAlarm('apnea')).toBeUndefined();
    await advanceSeconds(3.25);
    expect(getShownAlarmType()).toBe('apnea');
  });
});

describe('slow and fast breathing', () => {
  it('raises the slow alarm within 12 s of steady breathing at 15 BPM', async () => {
    await startMonitoring();
    phone.mat.startSteadyBreathing(15);
    await advanceSeconds(12);
    expect(getSoundingTitle()).toBe('Slow breathing');
  });

  it.each([75, 90, 110])('raises the fast alarm at %i BPM', async (bpm) => {
    await startMonitoring();
    phone.mat.startSteadyBreathing(bpm);
    await advanceSeconds(45);
    expect(getSoundingTitle()).toBe('Fast breathing');
  });

  it.each([22, 40, 65])('raises nothing when started at %i BPM', async (bpm) => {
    await launchApp();
    phone.mat.startSteadyBreathing(bpm);
    phone.services.monitoring.start();
    await advanceSeconds(120);
    expect(getStartedTitles()).toEqual([]);
  });

  it('raises nothing while packets arrive in bursts', async () => {
    await startMonitoring();
    phone.mat.channel.burstIntervalMs = 1600;
    phone.mat.startSteadyBreathing(24);
    await advanceSeconds(300);
    expect(getStartedTitles()).toEqual([]);
  });

  it.each([
    ['slow', { slowBpm: 35 }],
    ['fast', { fastBpm: 40 }],
  ] as const)('applies a changed %s limit at once', async (type, limits) => {
    await startMonitoring();
    phone.mat.startSteadyBreathing(type === 'slow' ? 30 : 50);
    await advanceSeconds(40);
    void phone.services.settings.updateSettings(limits);
    expect(getState().status).toBe(type);
    await advanceSeconds(10.25);
    expect(getShownAlarmType()).toBe(type);
  });

  it('records the range of the rate in the event', async () => {
    await startMonitoring();
    phone.mat.startSteadyBreathing(100);
    await advanceSeconds(60);
    acknowledge();
    const [{ minBpm, maxBpm }] = await readEvents('fast');
    expect(minBpm).toBeGreaterThan(70);
    expect(minBpm).toBeLessThan(98);
    expect(maxBpm).toBeGreaterThanOrEqual(98);
  });
});

describe('events', () => {
  it('writes the event at onset, before any Acknowledge', async () => {
    await startMonitoring();
    const { id } = await raiseApnea();
    await phone.kill();
    await phone.launch();
    expect(await readEvents('apnea')).toMatchObject([{ id, acknowledgedAt: null, endAt: null }]);
  });

  it('starts the sound before it records the event', async () => {
    await startMonitoring();
    const titlesAtRecording: (string | null)[] = [];
    jest
      .spyOn(phone.services.sleep, 'recordEvent')
      .mockImplementation(() => titlesAtRecording.push(getSoundingTitle()));
    await raiseApnea();
    expect(titlesAtRecording.at(-1)).toBe('No breathing');
  });

  it('sounds while every write fails', async () => {
    await startMonitoring();
    phone.keyValueStorage.remainingWriteCount = 0;
    phone.mat.setBreathingRate(0);
    await advanceSeconds(20.25);
    expect(getSoundingTitle()).toBe('No breathing');
  });

  it('logs a second pause as a new event while the first alarm still sounds', async () => {
    await startMonitoring();
    await raiseApnea();
    phone.mat.setBreathingRate(40);
    await advanceSeconds(20);
    phone.mat.setBreathingRate(0);
    await advanceSeconds(21);
    expect(await readEvents('apnea')).toHaveLength(2);
  });
});
