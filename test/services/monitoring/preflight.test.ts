import { advanceSeconds, launchApp, phone } from './monitoringHarness';

beforeEach(() => launchApp());

function checkPreflight(): Promise<string[]> {
  return phone.services.preflight.check();
}

it('finds no problem on a ready phone', async () => {
  expect(await checkPreflight()).toEqual([]);
});

it.each([
  ['notificationsDenied', 'denied notifications', () => phone.notifier.setPermission('denied')],
  ['notificationsDenied', 'undetermined notifications', () => phone.notifier.setPermission('undetermined')],
  ['alarmPermissionDenied', 'denied alarms', () => phone.alarmOutput.setStatus({ permission: 'denied' })],
  ['alarmPermissionDenied', 'undetermined alarms', () => phone.alarmOutput.setStatus({ permission: 'undetermined' })],
  ['alarmRouteExternal', 'an external output', () => phone.alarmOutput.setStatus({ alarmRoute: 'external' })],
  ['alarmVolumeLow', 'a fixed low volume', () => phone.alarmOutput.setStatus({ volume: 0.4, canRaiseVolume: false })],
  ['matBatteryLow', 'a mat at 30%', () => phone.mat.setBattery(30)],
  ['phoneBatteryLow', 'an unplugged phone', () => phone.deviceControl.setBattery({ percent: 34, isCharging: false })],
])('reports %s for %s', async (problem, _description, arrange) => {
  arrange();
  await advanceSeconds(1);
  expect(await checkPreflight()).toEqual([problem]);
});

it.each([
  ['a low phone that is charging', () => phone.deviceControl.setBattery({ percent: 5, isCharging: true })],
  ['a phone without an alarm permission', () => phone.alarmOutput.setStatus({ permission: 'unavailable' })],
  ['an unknown volume', () => phone.alarmOutput.setStatus({ volume: null, canRaiseVolume: false })],
])('accepts %s', async (_description, arrange) => {
  arrange();
  expect(await checkPreflight()).toEqual([]);
});

it('reports a low volume despite the override, which cannot raise it for the watchdog', async () => {
  await phone.services.settings.updateSettings({ isVolumeOverrideEnabled: true });
  phone.alarmOutput.setStatus({ volume: 0.1 });
  expect(await checkPreflight()).toEqual(['alarmVolumeLow']);
});

it('lists the most serious problem first', async () => {
  phone.deviceControl.setBattery({ percent: 20, isCharging: false });
  phone.notifier.setPermission('denied');
  expect(await checkPreflight()).toEqual(['notificationsDenied', 'phoneBatteryLow']);
});

it('checks again on the return to the foreground', async () => {
  phone.deviceControl.setForeground(false);
  phone.notifier.setPermission('denied');
  phone.deviceControl.setForeground(true);
  await advanceSeconds(0);
  expect(phone.services.preflight.store.getState().problems).toEqual(['notificationsDenied']);
});

it('prompts for notifications that are undetermined', async () => {
  phone.notifier.setPermission('undetermined');
  await phone.services.preflight.requestNotificationPermission();
  expect(phone.services.preflight.store.getState().readiness?.notificationPermission).toBe('granted');
});

it('opens the settings for notifications that are denied', async () => {
  phone.notifier.setPermission('denied');
  await phone.services.preflight.requestNotificationPermission();
  expect(phone.deviceControl.openedSettings).toEqual(['app']);
});

it('requests the alarm permission', async () => {
  phone.alarmOutput.setStatus({ permission: 'undetermined' });
  await phone.services.preflight.requestAlarmPermission();
  expect(phone.services.preflight.store.getState().readiness?.alarmOutput.permission).toBe('granted');
});
