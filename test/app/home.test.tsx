import { act, screen } from '@testing-library/react-native';

import { advanceSeconds, openTab, press, renderApp, renderMonitoringApp } from '@/test/support/renderApp';

test('Start is disabled while the mat is off', async () => {
  await renderApp({ prepare: ({ simulatedMat }) => simulatedMat.setPower(false) });
  expect(screen.getByRole('button', { name: 'Start Monitoring' })).toBeDisabled();
});

test('Bluetooth being off is named, with a way to its setting', async () => {
  const { deviceControl } = await renderApp({ matOptions: { bluetoothState: 'off' } });
  expect(screen.getByText('Bluetooth is off')).toBeOnTheScreen();
  await press('Open Settings');
  expect(deviceControl.openedSettings).toEqual(['bluetooth']);
});

test('Start is one tap when the preflight check finds nothing', async () => {
  await renderApp();
  await press('Start Monitoring');
  expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

describe('with an unplugged phone at 34%', () => {
  async function openPreflightSheet() {
    const app = await renderApp();
    app.deviceControl.setBattery({ percent: 34, isCharging: false });
    await press('Start Monitoring');
    return app;
  }

  test('Start names the problem and does not start', async () => {
    const { services } = await openPreflightSheet();
    expect(screen.getByText('At 34% it may not last the night.')).toBeOnTheScreen();
    expect(services.monitoring.store.getState().isMonitoring).toBe(false);
  });

  test('Start anyway starts', async () => {
    await openPreflightSheet();
    await press('Start anyway');
    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });

  test('Test alarm sounds through the alarm output', async () => {
    const { alarmOutput } = await openPreflightSheet();
    await press('Test alarm');
    expect(alarmOutput.soundingAlarm).toMatchObject({ sound: 'pulse' });
  });

  test('plugging in clears the problem while the sheet is open', async () => {
    const { deviceControl } = await openPreflightSheet();
    deviceControl.setBattery({ isCharging: true });
    await advanceSeconds(2);
    expect(screen.getByRole('heading', { name: 'Ready to start' })).toBeOnTheScreen();
  });

  test('Start anyway is disabled once the mat is lost', async () => {
    const { simulatedMat } = await openPreflightSheet();
    await act(async () => simulatedMat.setPower(false));
    await advanceSeconds(4);
    expect(screen.getByRole('button', { name: 'Start anyway' })).toBeDisabled();
  });
});

test('a launch long after a kill says when monitoring stopped', async () => {
  const { keyValueStorage } = await renderMonitoringApp({ now: '2027-01-11T02:00:00' });
  screen.unmount();
  await renderApp({ now: '2027-01-11T06:00:00', isPaired: false, storedValues: keyValueStorage.values });
  expect(screen.getByText('Monitoring stopped at 02:00')).toBeOnTheScreen();
});

test('a failed save shows an error and keeps the state', async () => {
  const { services, keyValueStorage } = await renderApp();
  keyValueStorage.remainingWriteCount = 0;
  await act(() => services.settings.saveBaby({ name: 'Noor', birthDate: '2026-10-11' }));
  expect(screen.getByText('Could not save')).toBeOnTheScreen();
  expect(screen.getByText('Noor')).toBeOnTheScreen();
});

test('data of a newer format version is refused with a message', async () => {
  await renderApp({ isPaired: false, storedValues: new Map([['lulltide:pointer', '{"formatVersion":2}']]) });
  expect(screen.getByText('Update Lulltide to continue')).toBeOnTheScreen();
});

test("tapping a reminder's notification opens Feeding", async () => {
  const { notifier } = await renderApp();
  await openTab('Audio');
  await notifier.schedule({ id: 'feed', kind: 'reminder', at: null, title: 'Feed', body: '', sound: 'notice' });
  act(() => notifier.tap('feed'));
  await advanceSeconds(1);
  expect(screen.getByRole('heading', { name: 'Feeding' })).toBeOnTheScreen();
});
