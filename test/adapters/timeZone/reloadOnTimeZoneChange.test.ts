import { reloadAppAsync } from 'expo';
import { AppState, type AppStateStatus } from 'react-native';

import { reloadOnTimeZoneChange } from '@/adapters/timeZone/reloadOnTimeZoneChange';

let mockTimeZone: string;
jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: mockTimeZone }] }));

const canReload = jest.fn<boolean, []>();

function setAppState(appState: AppStateStatus): void {
  jest.mocked(AppState.addEventListener).mock.lastCall[1](appState);
}

beforeEach(() => {
  jest.clearAllMocks();
  mockTimeZone = 'Europe/London';
  canReload.mockReturnValue(true);
  reloadOnTimeZoneChange(canReload);
});

test('returning to the foreground in another time zone reloads the app', () => {
  mockTimeZone = 'Asia/Kolkata';
  setAppState('active');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('returning to the foreground in the same time zone does not', () => {
  setAppState('active');
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('leaving the foreground in another time zone does not', () => {
  mockTimeZone = 'Asia/Kolkata';
  setAppState('background');
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('the reload waits for a return at which canReload is true', () => {
  mockTimeZone = 'Asia/Kolkata';
  canReload.mockReturnValueOnce(false);
  setAppState('active');
  expect(reloadAppAsync).not.toHaveBeenCalled();
  setAppState('active');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});
