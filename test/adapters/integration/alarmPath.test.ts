import { Vibration } from 'react-native';

import { createAndroidModuleMock, createIosModuleMock, MAT_SPEAKER } from '../alarmOutput/nativeModuleMocks';
import { audioState } from '../audioPlayer/expoAudioMock';
import { service } from '../deviceControl/backgroundActionsMock';
import { advanceTime, ble, PLATFORMS } from '../matLink/bleSupport';
import { library } from '../notifier/expoNotificationsMock';
import { startLockedPhone } from './devicePhone';

type Phone = Awaited<ReturnType<typeof startLockedPhone>>;

async function raiseApnea({ baby, advanceSeconds }: Phone): Promise<void> {
  baby.setBreathingRate(0);
  await advanceSeconds(23);
}

function getPlayingCount(): number {
  return audioState.players.filter(({ playing }) => playing).length;
}

function getAlarmChannelSound(): string | null | undefined {
  return library.channels.get(library.delivered.get('alarm')?.trigger?.channelId ?? '')?.sound;
}

describe.each(PLATFORMS)('on %s without the native module', (platform) => {
  let phone: Phone;

  beforeEach(async () => {
    phone = await startLockedPhone(platform, null);
  });

  it('answers apnea with a loop, vibration and a notification', async () => {
    await raiseApnea(phone);
    expect(getPlayingCount()).toBe(1);
    expect(Vibration.vibrate).toHaveBeenCalled();
    expect(library.delivered.get('alarm')?.content).toMatchObject({ title: 'No breathing', sound: 'pulse.wav' });
  });

  it('has an audio mode that can start the loop on a muted, locked phone', () => {
    expect(audioState.mode).toEqual({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    });
  });

  it('hands the disconnect alarm to the OS when the link drops', async () => {
    ble.setInRange(false);
    await advanceTime(100);
    expect(library.pending.get('disconnect')?.trigger?.date).toBeLessThanOrEqual(Date.now() + 6500);
  });

  it('falls silent when the mat returns', async () => {
    ble.setInRange(false);
    await phone.advanceSeconds(8);
    expect(getPlayingCount()).toBe(1);
    ble.setInRange(true);
    await phone.advanceSeconds(8);
    expect(getPlayingCount()).toBe(0);
  });

  it('still raises apnea after the link has dropped 50 times', async () => {
    for (let index = 0; index < 50; index += 1) {
      ble.dropLink();
      await phone.advanceSeconds(1);
    }
    await raiseApnea(phone);
    expect(phone.services.monitoring.store.getState().alarms).toMatchObject([{ type: 'apnea', isSounding: true }]);
  });

  it('sounds apnea after notifications are revoked', async () => {
    library.permission = { status: 'denied', granted: false, canAskAgain: false };
    await raiseApnea(phone);
    expect(getPlayingCount()).toBe(1);
  });

  it('leaves the OS a watchdog that repeats without end', () => {
    const triggers = [...library.pending.values()].map(({ trigger }) => trigger);
    expect(triggers).toContainEqual(expect.objectContaining({ repeats: true, seconds: 600 }));
  });

  it('withdraws "Monitoring has stopped" once it runs again', async () => {
    library.delivered.set('watchdog-0', library.pending.get('watchdog-0')!);
    await phone.advanceSeconds(11);
    expect(library.delivered.size).toBe(0);
  });

  it('leaves the OS nothing after Stop during an alarm', async () => {
    await raiseApnea(phone);
    phone.services.monitoring.stop();
    await phone.advanceSeconds(1);
    expect([library.pending.size, library.delivered.size, getPlayingCount()]).toEqual([0, 0, 0]);
  });
});

describe('on Android', () => {
  it('shows the status in the ongoing notification', async () => {
    const phone = await startLockedPhone('android', createAndroidModuleMock().nativeModule);
    ble.setInRange(false);
    await phone.advanceSeconds(3);
    expect(service.notificationText).toBe('No signal');
  });

  it("sounds the alarm's notification without a Bluetooth output", async () => {
    await raiseApnea(await startLockedPhone('android', createAndroidModuleMock().nativeModule));
    expect(getAlarmChannelSound()).toBe('pulse.wav');
  });

  it("mutes the alarm's notification, which would also play on the mat's speaker", async () => {
    const { state, nativeModule } = createAndroidModuleMock();
    state.outputs.push(MAT_SPEAKER);
    await raiseApnea(await startLockedPhone('android', nativeModule));
    expect([state.sound, getAlarmChannelSound()]).toEqual(['pulse', null]);
  });

  it("sounds that notification if the phone's speaker does not play", async () => {
    const { state, nativeModule } = createAndroidModuleMock();
    state.outputs.push(MAT_SPEAKER);
    await raiseApnea(await startLockedPhone('android', { ...nativeModule, startPlayer: () => {} }));
    expect(getAlarmChannelSound()).toBe('pulse.wav');
  });
});

describe('on iOS with AlarmKit', () => {
  it("rings apnea through AlarmKit and not on the mat's speaker", async () => {
    const { state, nativeModule } = createIosModuleMock();
    state.output = MAT_SPEAKER;
    await raiseApnea(await startLockedPhone('ios', nativeModule));
    expect([...state.alarms.values()]).toContainEqual(expect.objectContaining({ title: 'No breathing' }));
    expect(getPlayingCount()).toBe(0);
  });

  it('falls back to the loop after the authorization is revoked', async () => {
    const { state, nativeModule } = createIosModuleMock();
    state.output = MAT_SPEAKER;
    const phone = await startLockedPhone('ios', nativeModule);
    state.authorization = 'denied';
    await raiseApnea(phone);
    expect(getPlayingCount()).toBe(1);
  });

  it('keeps a connect pending without a timer after one that failed during discovery', async () => {
    const phone = await startLockedPhone('ios', createIosModuleMock().nativeModule);
    ble.setInRange(false);
    await phone.advanceSeconds(60);
    ble.setInRange(true);
    ble.setInRange(false);
    await advanceTime();
    jest.clearAllTimers();
    ble.setInRange(true);
    await advanceTime();
    expect(ble.getMonitoredUuids()).toHaveLength(2);
  });
});
