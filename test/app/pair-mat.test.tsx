import { act, screen } from '@testing-library/react-native';

import type { SimulatedMat } from '@/dev/mat/simulatedMat';
import { completeOnboarding, enterBaby, renderFreshInstall } from '@/test/support/firstRun';
import { advanceSeconds, press } from '@/test/support/renderApp';

const MAT_ROW_NAME = 'Lulltide Mat 3B92, Strong signal';

async function openPairMat(prepareMat?: (mat: SimulatedMat) => unknown) {
  const app = await renderFreshInstall();
  await completeOnboarding();
  await act(async () => prepareMat?.(app.simulatedMat));
  await enterBaby();
  await press('Save and continue');
  return app;
}

function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

test('each mat is listed with its signal strength', async () => {
  await openPairMat((mat) => mat.setOtherMats([{ id: 'other', name: 'Upstairs', rssi: -88 }]));
  expect(screen.getByRole('button', { name: MAT_ROW_NAME })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Upstairs, Weak signal' })).toBeOnTheScreen();
});

test('an empty scan ends after 15 s with "No mat found."', async () => {
  await openPairMat((mat) => mat.setPower(false));
  await advanceSeconds(14);
  expect(getHeading('Looking for your mat')).toBeOnTheScreen();
  await advanceSeconds(1);
  expect(getHeading('No mat found.')).toBeOnTheScreen();
});

test('Rescan finds a mat that was switched on since', async () => {
  const { simulatedMat } = await openPairMat((mat) => mat.setPower(false));
  await advanceSeconds(15);
  simulatedMat.setPower(true);
  await press('Rescan');
  expect(screen.getByRole('button', { name: MAT_ROW_NAME })).toBeOnTheScreen();
});

test('a failed scan says so', async () => {
  await openPairMat((mat) => jest.spyOn(mat.link, 'scan').mockRejectedValue(new Error('Simulated scan failure.')));
  expect(getHeading('The search failed')).toBeOnTheScreen();
});

test('a failed connect names the mat, and a second tap can succeed', async () => {
  const { simulatedMat } = await openPairMat((mat) => mat.setConnectFailing(true));
  await press(MAT_ROW_NAME);
  expect(screen.getByText('Could not connect to Lulltide Mat 3B92')).toBeOnTheScreen();
  simulatedMat.setConnectFailing(false);
  await press(MAT_ROW_NAME);
  expect(screen.getByText('Connected')).toBeOnTheScreen();
});

test('Cancel returns from a pending connect to the list', async () => {
  await openPairMat((mat) => jest.spyOn(mat.link, 'connect').mockReturnValue(new Promise(() => undefined)));
  await press(MAT_ROW_NAME);
  await press('Cancel');
  expect(screen.getByRole('button', { name: MAT_ROW_NAME })).toBeOnTheScreen();
});

test('the scan starts when Bluetooth is turned on', async () => {
  const { simulatedMat } = await openPairMat((mat) => mat.setBluetoothState('off'));
  expect(getHeading('Bluetooth is off')).toBeOnTheScreen();
  await act(async () => simulatedMat.setBluetoothState('ready'));
  expect(screen.getByRole('button', { name: MAT_ROW_NAME })).toBeOnTheScreen();
});

test('a denied permission offers the app’s settings', async () => {
  const { deviceControl } = await openPairMat((mat) => mat.setBluetoothState('denied'));
  await press('Open Settings');
  expect(deviceControl.openedSettings).toEqual(['app']);
});

test('Skip leads to Home without a mat', async () => {
  const { services } = await openPairMat();
  await press('Skip for now');
  expect(screen.getByLabelText('Sleep Log')).toBeOnTheScreen();
  expect(services.mat.store.getState().mat).toBeNull();
});
