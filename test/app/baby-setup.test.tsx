import { screen } from '@testing-library/react-native';

import { completeOnboarding, enterBaby, renderFreshInstall } from '@/test/support/firstRun';
import { press } from '@/test/support/renderApp';

async function openBabySetup(tempUnit: 'C' | 'F' = 'C') {
  const app = await renderFreshInstall();
  app.deviceControl.locale = { ...app.deviceControl.locale, tempUnit };
  await completeOnboarding();
  return { ...app, getState: app.services.settings.store.getState };
}

test('the trimmed name and the birth date are saved', async () => {
  const { getState } = await openBabySetup();
  await enterBaby('  美咲 ', new Date(2026, 9, 3, 0, 15));
  await press('Save and continue');
  expect(getState().baby).toMatchObject({ name: '美咲', birthDate: '2026-10-03' });
});

test('an empty form shows both errors', async () => {
  await openBabySetup();
  await press('Save and continue');
  expect(screen.getByText('Enter your baby’s name.')).toBeOnTheScreen();
  expect(screen.getByText('Choose your baby’s birth date.')).toBeOnTheScreen();
});

test('a refused form keeps what was typed and saves nothing', async () => {
  const { getState } = await openBabySetup();
  await enterBaby('Mia', new Date(2027, 0, 12));
  await press('Save and continue');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia');
  expect(getState().baby).toBeNull();
});

test('the temperature unit is preset from the locale', async () => {
  await openBabySetup('F');
  expect(screen.getByRole('radio', { name: 'Fahrenheit' })).toBeChecked();
});

test('the chosen temperature unit is saved', async () => {
  const { getState } = await openBabySetup('C');
  await enterBaby();
  await press('Fahrenheit', 'radio');
  await press('Save and continue');
  expect(getState().settings.tempUnit).toBe('F');
});

test('a birth date over 12 months ago offers the toddler limit', async () => {
  await openBabySetup();
  await enterBaby('Mia', new Date(2025, 5, 1));
  expect(screen.getByRole('button', { name: /15/ })).toBeOnTheScreen();
});
