import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { View } from 'react-native';

import { createApp } from '@/app/createApp';
import { savePairedState } from '@/dev/pairedState';
import { createSettingsService } from '@/services/settings/settingsService';
import { createStorageService, type StorageService } from '@/services/storage/storageService';

import { createFakeAdapters, type FakeAdapters } from './createFakeAdapters';

type Options = Parameters<typeof createFakeAdapters>[0] & {
  /** The local time at launch. */
  now?: string;
  /** False for a fresh install, or to launch on `storedValues` as they are. */
  isPaired?: boolean;
  /** Called for each React commit. */
  onCommit?: () => void;
  /** Runs before the app is created. */
  prepare?: (context: FakeAdapters & { storage: StorageService }) => unknown;
};

function FakeDateTimePicker({ accessibilityLabel, onChange }) {
  return <View accessibilityLabel={accessibilityLabel} onChange={onChange} />;
}

/** Launches the whole app on fakes and fake timers, and lets 2 s pass so that a paired mat is connected. */
export async function renderApp({
  now = '2027-01-11T19:42:00',
  isPaired = true,
  prepare,
  onCommit = () => {},
  ...options
}: Options = {}) {
  jest.useFakeTimers({ now: new Date(now), doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.clearAllTimers();
  const fakes = createFakeAdapters(options);
  const storage = createStorageService(fakes);
  await storage.open();
  if (isPaired) await savePairedState({ storage, settings: createSettingsService({ storage }) });
  await prepare?.({ ...fakes, storage });

  const { App, services } = createApp({ ...fakes, DateTimePicker: FakeDateTimePicker });
  render(
    <Profiler id="app" onRender={onCommit}>
      <App />
    </Profiler>,
  );
  await advanceSeconds(0);
  await advanceSeconds(2);
  return { ...fakes, services };
}

/** React renders once, at the end. */
export async function advanceSeconds(seconds: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

export async function press(name: string | RegExp, role = 'button'): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
  await advanceSeconds(0);
}

export async function openTab(name: 'Monitor' | 'Sleep Log' | 'Feeding' | 'Audio' | 'Settings'): Promise<void> {
  await act(async () => fireEvent.press(screen.getByLabelText(name)));
  await advanceSeconds(0.5);
}

/** Opens the `DateTimeField` named `label` and picks `date`. */
export async function pickDate(label: string, date: Date): Promise<void> {
  if (screen.queryByLabelText(`${label} picker`) === null) await press(new RegExp(`^${label}, `));
  await act(async () => fireEvent(screen.getByLabelText(`${label} picker`), 'change', date));
}

/** Taps Start and lets normal breathing fill the rate window. */
export async function startMonitoring(): Promise<void> {
  await press('Start Monitoring');
  await advanceSeconds(40);
}

export async function renderMonitoringApp(options?: Options) {
  const app = await renderApp(options);
  await startMonitoring();
  return app;
}
