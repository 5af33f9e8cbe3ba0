import { screen } from '@testing-library/react-native';

import { completeOnboarding, enterBaby, renderFreshInstall } from '@/test/support/firstRun';
import { advanceSeconds, press } from '@/test/support/renderApp';

test('check 1: after onboarding and pairing, Home shows Connected and the battery level', async () => {
  const { simulatedMat } = await renderFreshInstall();
  simulatedMat.setBattery(67);
  await completeOnboarding();
  await enterBaby();
  await press('Save and continue');
  await press('Lulltide Mat 3B92, Strong signal');
  await advanceSeconds(1);

  expect(screen.getByText('Connected')).toBeOnTheScreen();
  expect(screen.getByText('67%')).toBeOnTheScreen();
});
