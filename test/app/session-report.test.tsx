import { act, fireEvent, screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';
import { buildEvent, parseTime } from '@/test/domain/sleep/sleepBuilders';
import { advanceSeconds, openTab, press, renderApp } from '@/test/support/renderApp';
import { storeSessions } from '@/test/support/storeSessions';

const START_AT = parseTime('2027-01-11T13:00');

async function openFirstReport(): Promise<void> {
  await openTab('Sleep Log');
  await press(/^Session 13:00/);
}

async function openReport(alarmCount = 1) {
  const events = Array.from({ length: alarmCount }, (_, index) =>
    buildEvent('slow', START_AT + (index + 2) * MINUTE_MS),
  );
  const app = await renderApp({
    prepare: storeSessions({ start: '2027-01-11T13:00', end: '2027-01-11T14:00', events }),
  });
  await openFirstReport();
  return app;
}

async function saveNote(note: string): Promise<void> {
  await press('Add a note');
  await act(async () => fireEvent.changeText(screen.getByLabelText('Note'), note));
  await press('Save');
}

test('the report shows the totals and how the score adds up', async () => {
  await openReport();
  for (const label of [
    '1 h asleep',
    'Average: 36 /min',
    'Woke: 0',
    'Alarms: 1',
    'Quality score: 97 of 100',
    '1 slow breathing event, −3',
  ]) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test('a gap is listed with its cause and lowers the watched share', async () => {
  const { sleep } = (await renderApp()).services;
  await act(async () => {
    sleep.startSession({ at: START_AT, matId: 'mat' });
    sleep.recordSegment({ kind: 'noSignal', cause: 'bluetoothOff', startAt: START_AT + 54 * MINUTE_MS });
    sleep.endSession(START_AT + 60 * MINUTE_MS, 'ended');
  });
  await openFirstReport();
  expect(screen.getByText('Watched 90% of the time')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bluetooth was off, 13:54 – 14:00, 6 min')).toBeOnTheScreen();
});

test('room temperature is shown in the chosen unit', async () => {
  const { services } = await openReport();
  await act(() => services.settings.updateSettings({ tempUnit: 'F' }));
  expect(screen.getByRole('adjustable', { name: 'Room temperature' })).toHaveAccessibilityValue({
    text: '13:00: 67.1 °F',
  });
});

test('a report with 40 alarms shows one waveform at a time', async () => {
  await openReport(40);
  await press('Slow breathing, 13:05');
  expect(screen.getAllByRole('adjustable', { name: 'Breathing around the alarm' })).toHaveLength(1);
});

test('a saved note is shown with its event', async () => {
  await openReport();
  await saveNote('Deep asleep');
  expect(screen.getByRole('button', { name: 'Slow breathing, 13:01, Deep asleep' })).toBeOnTheScreen();
});

test('a note that is too long stays in the form with an error', async () => {
  await openReport();
  await saveNote('a'.repeat(141));
  expect(screen.getByText('Use 140 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('a'.repeat(141));
});

test('the share button shares this session', async () => {
  const { services } = await openReport();
  const shareSessionReport = jest.spyOn(services.report, 'shareSessionReport');
  await press('Share as PDF');
  expect(shareSessionReport).toHaveBeenCalledWith({ sessionId: expect.any(String), startAt: START_AT });
});

test('a failed share is reported', async () => {
  const { services } = await openReport();
  jest.spyOn(services.report, 'shareSessionReport').mockRejectedValue(new Error('Simulated print failure.'));
  await press('Share as PDF');
  await advanceSeconds(0);
  expect(screen.getByText('The PDF could not be shared. Try again.')).toBeOnTheScreen();
});
