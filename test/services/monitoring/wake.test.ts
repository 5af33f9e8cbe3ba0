import {
  acknowledge,
  advanceSeconds,
  findAlarm,
  getShownAlarmType,
  getSoundingTitle,
  getStartedTitles,
  getState,
  phone,
  readTimeline,
  startMonitoring,
} from './monitoringHarness';

async function moveFor(motionLevel: number, secondCount: number): Promise<void> {
  phone.mat.setMotion(motionLevel);
  await advanceSeconds(secondCount);
  phone.mat.setMotion(0);
}

describe.each([
  ['high', 60],
  ['med', 100],
  ['low', 150],
] as const)('at %s sensitivity', (wakeSensitivity, threshold) => {
  it(`raises the alert for motion above ${threshold}`, async () => {
    await startMonitoring({ wakeSensitivity });
    await moveFor(threshold + 1, 21);
    expect(getShownAlarmType()).toBe('wake');
  });

  it(`raises nothing for motion of ${threshold}`, async () => {
    await startMonitoring({ wakeSensitivity });
    await moveFor(threshold, 60);
    expect(findAlarm('wake')).toBeUndefined();
  });
});

describe('at the default sensitivity', () => {
  beforeEach(() => startMonitoring());

  it('needs 20 s of motion without a break', async () => {
    await moveFor(120, 19);
    await advanceSeconds(1);
    await moveFor(120, 19);
    expect(findAlarm('wake')).toBeUndefined();
  });

  it('ignores motion on an empty mat', async () => {
    phone.mat.setPresence(false);
    await moveFor(200, 60);
    expect(findAlarm('wake')).toBeUndefined();
  });

  it('reads "Awake"', async () => {
    await moveFor(120, 25);
    expect(getState().status).toBe('awake');
  });

  it('backdates both ends of the awake segment to the motion', async () => {
    await moveFor(120, 25);
    await advanceSeconds(122);
    expect(await readTimeline()).toEqual([
      ['asleep', 0],
      ['awake', 41],
      ['asleep', 66],
    ]);
  });

  it('ends the alert once the baby has been still for 2 min', async () => {
    await moveFor(120, 25);
    await advanceSeconds(119);
    expect(getSoundingTitle()).toBe('Woke up');
    await advanceSeconds(3);
    expect(getSoundingTitle()).toBeNull();
  });

  it('sounds once per episode', async () => {
    await moveFor(120, 25);
    acknowledge();
    await advanceSeconds(60);
    await moveFor(120, 180);
    expect(getStartedTitles()).toEqual(['Woke up']);
  });

  it('never backdates sleep over a gap', async () => {
    await moveFor(120, 25);
    await advanceSeconds(10);
    phone.mat.setPresence(false);
    await advanceSeconds(10);
    phone.mat.setPresence(true);
    await advanceSeconds(130);
    expect(await readTimeline()).toEqual([
      ['asleep', 0],
      ['awake', 41],
      ['offMat', 76],
      ['asleep', 86],
    ]);
  });
});
