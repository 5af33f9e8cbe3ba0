import { fireEvent, screen } from '@testing-library/react-native';

import { pickDate, press, renderApp } from './renderApp';

/** Launches with no stored data and neither permission requested yet. */
export function renderFreshInstall() {
  return renderApp({
    isPaired: false,
    matOptions: { bluetoothState: 'undetermined' },
    prepare: ({ notifier }) => notifier.setPermission('undetermined'),
  });
}

export async function acceptSafetyNotice(): Promise<void> {
  await press('Get started');
  await press('I understand', 'checkbox');
  await press('Continue');
}

export async function completeOnboarding(): Promise<void> {
  await acceptSafetyNotice();
  await press('Continue');
}

export async function enterBaby(name = 'Mia', birthDate = new Date(2026, 9, 3)): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pickDate('Birth date', birthDate);
}
