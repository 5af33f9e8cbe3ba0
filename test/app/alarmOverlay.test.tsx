import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { queryAlarmTitle } from '@/test/support/monitoringQueries';
import { advanceSeconds, openTab, press, renderMonitoringApp } from '@/test/support/renderApp';

async function raiseApnea({ simulatedMat }) {
  simulatedMat.setBreathingRate(0);
  await advanceSeconds(24);
}

test('the apnea overlay lists three steps', async () => {
  await raiseApnea(await renderMonitoringApp());
  expect(screen.getAllByLabelText(/^Step \d\./)).toHaveLength(3);
});

test('the timer counts from the last breath', async () => {
  await raiseApnea(await renderMonitoringApp());
  expect(screen.getByRole('timer')).toHaveTextContent(/^0:2[2-5]$/);
});

test("the call button dials the region's emergency number", async () => {
  const app = await renderMonitoringApp();
  await raiseApnea(app);
  await press('Call 999');
  expect(app.deviceControl.dialledNumbers).toEqual(['999']);
});

test('the call button dials the emergency number from Settings', async () => {
  const app = await renderMonitoringApp();
  await act(() => app.services.settings.updateSettings({ emergencyNumber: '15' }));
  await raiseApnea(app);
  await press('Call 15');
  expect(app.deviceControl.dialledNumbers).toEqual(['15']);
});

test('a device without a dialler says to use another phone', async () => {
  const app = await renderMonitoringApp();
  app.deviceControl.openDialler = () => Promise.reject(new Error('No dialler.'));
  await raiseApnea(app);
  await press('Call 999');
  expect(screen.getByText('Call 999 from another phone')).toBeOnTheScreen();
});

test('the overlay stays and says so when breathing returns', async () => {
  const app = await renderMonitoringApp();
  await raiseApnea(app);
  app.simulatedMat.setBreathingRate(40);
  await advanceSeconds(15);
  expect(queryAlarmTitle()).toBe('No breathing');
  expect(screen.getByText(/Breathing has returned/)).toBeOnTheScreen();
});

test('the disconnect overlay names the cause', async () => {
  const { simulatedMat } = await renderMonitoringApp();
  await act(async () => simulatedMat.setBluetoothState('off'));
  await advanceSeconds(6);
  expect(screen.getByText(/^Bluetooth is off\./)).toBeOnTheScreen();
});

test('a lower alarm that is also sounding is named', async () => {
  const app = await renderMonitoringApp();
  await raiseApnea(app);
  await act(async () => app.simulatedMat.setPower(false));
  await advanceSeconds(6);
  expect(screen.getByText(/^Also: .*Mat disconnected/)).toBeOnTheScreen();
});

test('the overlay hides an open dialog from screen readers', async () => {
  const app = await renderMonitoringApp();
  await press('Stop');
  await raiseApnea(app);
  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Call 999',
    'Acknowledge',
  ]);
});

test("the overlay takes the screen reader's focus", async () => {
  const app = await renderMonitoringApp();
  jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mockClear();
  await raiseApnea(app);
  expect(jest.mocked(AccessibilityInfo.sendAccessibilityEvent).mock.calls.map(([, type]) => type)).toContain('focus');
});

test('Acknowledge on another tab returns to Monitor', async () => {
  const app = await renderMonitoringApp();
  await openTab('Settings');
  await raiseApnea(app);
  await press('Acknowledge');
  expect(screen.getByLabelText('Status: No breathing')).toBeOnTheScreen();
});

test("tapping an alarm's notification opens the overlay", async () => {
  const app = await renderMonitoringApp();
  act(() => app.deviceControl.setForeground(false));
  await raiseApnea(app);
  await act(async () => {
    app.notifier.tap(app.notifier.delivered.find(({ kind }) => kind === 'alarm').id);
    app.deviceControl.setForeground(true);
  });
  expect(queryAlarmTitle()).toBe('No breathing');
});

test('an alarm closes an open time picker, which on Android would cover it', async () => {
  const app = await renderMonitoringApp();
  await openTab('Feeding');
  await press('Add reminder');
  await press(/^Starting at/);
  await raiseApnea(app);
  expect(screen.queryByLabelText('Starting at picker', { includeHiddenElements: true })).toBeNull();
});
