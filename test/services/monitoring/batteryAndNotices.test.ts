import {
  acknowledge,
  advanceSeconds,
  findAlarm,
  getSoundingTitle,
  getStartedTitles,
  getState,
  phone,
  startMonitoring,
} from './monitoringHarness';

async function setMatBattery(percent: number): Promise<void> {
  phone.mat.setBattery(percent);
  await advanceSeconds(1);
}

async function setPhoneBattery(percent: number, isCharging = false): Promise<void> {
  phone.deviceControl.setBattery({ percent, isCharging });
  await advanceSeconds(5);
}

describe.each([
  ['mat', setMatBattery],
  ['phone', setPhoneBattery],
] as const)('the %s battery', (batterySource, setBattery) => {
  beforeEach(() => startMonitoring());

  it('gives a notice at 20%', async () => {
    await setBattery(21);
    expect(getState().notices).toEqual([]);
    await setBattery(20);
    expect(getState().notices).toEqual([`${batterySource}BatteryLow`]);
  });

  it('raises the alarm at 10%', async () => {
    await setBattery(11);
    expect(getSoundingTitle()).toBeNull();
    await setBattery(10);
    expect(findAlarm('battery')).toMatchObject({ isSounding: true, batterySource });
  });

  it('ends the alarm when the level recovers', async () => {
    await setBattery(10);
    await setBattery(13);
    expect(getSoundingTitle()).toBeNull();
  });

  it('sounds once while the level fluctuates around 10%', async () => {
    await setBattery(10);
    acknowledge();
    await setBattery(11);
    await setBattery(9);
    await advanceSeconds(180);
    expect(getStartedTitles()).toEqual(['Battery low']);
  });
});

it('ends the phone battery alarm when charging starts', async () => {
  await startMonitoring();
  await setPhoneBattery(8);
  await setPhoneBattery(8, true);
  expect(getState()).toMatchObject({ alarms: [], notices: [] });
});

it('keeps the phone battery alarm when the level cannot be read', async () => {
  await startMonitoring();
  await setPhoneBattery(8);
  await phone.kill();
  const battery = jest.spyOn(phone.deviceControl, 'getBattery');
  await phone.launch();
  battery.mockRejectedValue(new Error('Simulated battery failure.'));
  await advanceSeconds(20);
  expect(getSoundingTitle()).toBe('Battery low');
});

describe('the room notice', () => {
  it.each([
    ['roomCold', 15.9],
    ['roomWarm', 24.1],
  ])('is %s after 10 min at %d °C', async (notice, tempC) => {
    await startMonitoring();
    phone.mat.setTemperature(tempC);
    await advanceSeconds(600);
    expect(getState().notices).toEqual([]);
    await advanceSeconds(1);
    expect(getState().notices).toEqual([notice]);
  });

  it.each([
    [{ roomMinC: 20 }, ['roomCold']],
    [{ roomMaxC: 19 }, ['roomWarm']],
    [{ roomMaxC: 19, isRoomNoticeEnabled: false }, []],
  ])('follows the settings %j at 19.4 °C', async (settings, expectedNotices) => {
    await startMonitoring(settings);
    await advanceSeconds(600);
    expect(getState().notices).toEqual(expectedNotices);
  });
});

describe('the off-mat notice', () => {
  async function liftFor(secondCount: number, isOffMatNoticeEnabled = true): Promise<void> {
    await startMonitoring({ isOffMatNoticeEnabled });
    phone.mat.setPresence(false);
    await advanceSeconds(secondCount);
  }

  it('comes after 60 s', async () => {
    await liftFor(60);
    expect(getState().notices).toEqual([]);
    await advanceSeconds(1);
    expect(getState().notices).toEqual(['offMat']);
  });

  it('can be switched off', async () => {
    await liftFor(120, false);
    expect(getState().notices).toEqual([]);
  });

  it('is one quiet notification and no alarm', async () => {
    await liftFor(20 * 60);
    expect(phone.notifier.deliveryHistory).toMatchObject([{ kind: 'notice', sound: 'notice' }]);
    expect(getStartedTitles()).toEqual([]);
  });

  it('is withdrawn when the baby is back', async () => {
    await liftFor(120);
    phone.mat.setPresence(true);
    await advanceSeconds(1);
    expect(getState().notices).toEqual([]);
    expect(phone.notifier.delivered).toEqual([]);
  });
});
