import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceSeconds, openTab, press, renderMonitoringApp } from '@/test/support/renderApp';

let mockKeepAwakeCount = 0;
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    jest.requireActual('react').useEffect(() => {
      mockKeepAwakeCount += 1;
      return () => void (mockKeepAwakeCount -= 1);
    }, []),
}));

test('Stop asks first, and monitoring continues if it is cancelled', async () => {
  await renderMonitoringApp();
  await press('Stop');
  await press('Keep monitoring');
  expect(screen.getByLabelText('Status: Normal')).toBeOnTheScreen();
});

test('a confirmed Stop returns to Home', async () => {
  await renderMonitoringApp();
  await press('Stop');
  await press('Stop monitoring');
  expect(screen.getByText(/Not monitoring$/)).toBeOnTheScreen();
});

test('the screen is kept awake only while Monitor shows', async () => {
  await renderMonitoringApp();
  expect(mockKeepAwakeCount).toBe(1);
  await openTab('Audio');
  expect(mockKeepAwakeCount).toBe(0);
});

test('another tab shows the live status', async () => {
  await renderMonitoringApp();
  await openTab('Audio');
  expect(screen.getByRole('button', { name: /^Normal · \d+ breaths per minute/ })).toBeOnTheScreen();
});

test('notifications denied while away show the warning on return, with Open Settings', async () => {
  const { notifier, deviceControl } = await renderMonitoringApp();
  act(() => deviceControl.setForeground(false));
  notifier.setPermission('denied');
  await act(async () => deviceControl.setForeground(true));
  expect(screen.getByText(/^Alarms only sound while the app is open\./)).toBeOnTheScreen();
  await press('Open Settings');
  expect(deviceControl.openedSettings).toEqual(['app']);
});

test('a foreground service that did not start is reported', async () => {
  await renderMonitoringApp({ prepare: ({ deviceControl }) => (deviceControl.canRunInBackground = false) });
  expect(screen.getByText('Keep Lulltide on screen')).toBeOnTheScreen();
});

test('a notice is a banner', async () => {
  const { simulatedMat } = await renderMonitoringApp();
  simulatedMat.setBattery(19);
  await advanceSeconds(15);
  expect(screen.getByRole('alert', { name: /Mat battery is getting low/ })).toBeOnTheScreen();
});

test('the room temperature follows the unit', async () => {
  const { services, simulatedMat } = await renderMonitoringApp();
  simulatedMat.setTemperature(20);
  await act(() => services.settings.updateSettings({ tempUnit: 'F' }));
  await advanceSeconds(2);
  expect(screen.getByLabelText(/^Room: 6[78]\.\d °F/)).toBeOnTheScreen();
});

test('the call button stays on Monitor after an apnea is acknowledged', async () => {
  const { simulatedMat, deviceControl } = await renderMonitoringApp();
  simulatedMat.setBreathingRate(0);
  await advanceSeconds(24);
  await press('Acknowledge');
  await press('Call 999');
  expect(deviceControl.dialledNumbers).toEqual(['999']);
});

test('the live screen commits at most twice a second, with a packet per sample', async () => {
  const onCommit = jest.fn();
  await renderMonitoringApp({ onCommit, matOptions: { samplesPerPacket: 1 } });
  onCommit.mockClear();
  for (let sampleIndex = 0; sampleIndex < 30 * 25; sampleIndex += 1) await advanceSeconds(1 / 25);
  expect(onCommit.mock.calls.length).toBeLessThanOrEqual(30 * 2);
});

test('a change of status is announced, and a change of rate is not', async () => {
  const { simulatedMat } = await renderMonitoringApp();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
  simulatedMat.setBreathingRate(50);
  for (let second = 0; second < 10; second += 1) await advanceSeconds(1);
  simulatedMat.setPresence(false);
  await advanceSeconds(2);
  expect(announce.mock.calls).toEqual([['Baby not on mat']]);
});
