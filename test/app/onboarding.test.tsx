import { screen } from '@testing-library/react-native';

import { acceptSafetyNotice, completeOnboarding, renderFreshInstall } from '@/test/support/firstRun';
import { press } from '@/test/support/renderApp';

test('the safety notice cannot be passed until "I understand" is ticked', async () => {
  await renderFreshInstall();
  await press('Get started');
  expect(screen.getByText('Lulltide is not a medical device')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('no permission is requested before the permissions page asks', async () => {
  const { matLink, notifier } = await renderFreshInstall();
  await acceptSafetyNotice();
  expect([await matLink.getBluetoothState(), notifier.permission]).toEqual(['undetermined', 'undetermined']);
});

test('granting both permissions leads to Baby Setup', async () => {
  const { matLink, notifier } = await renderFreshInstall();
  await completeOnboarding();
  expect([await matLink.getBluetoothState(), notifier.permission]).toEqual(['ready', 'granted']);
  expect(screen.getByRole('heading', { name: 'About your baby' })).toBeOnTheScreen();
});

describe('with both permissions refused', () => {
  async function refusePermissions() {
    const app = await renderFreshInstall();
    app.simulatedMat.setPermissionGranted(false);
    app.notifier.promptResult = 'denied';
    await completeOnboarding();
    return app;
  }

  test('each consequence is stated', async () => {
    await refusePermissions();
    expect(screen.getByText(/cannot reach the mat/)).toBeOnTheScreen();
    expect(screen.getByText(/only sound while the app is open/)).toBeOnTheScreen();
  });

  test('Open Settings opens the app’s settings', async () => {
    const { deviceControl } = await refusePermissions();
    await press('Open Settings');
    expect(deviceControl.openedSettings).toEqual(['app']);
  });

  test('the set-up can continue', async () => {
    await refusePermissions();
    await press('Continue anyway');
    expect(screen.getByRole('heading', { name: 'About your baby' })).toBeOnTheScreen();
  });
});
