import { act, fireEvent, screen } from '@testing-library/react-native';

import { advanceSeconds, openTab, press, renderApp, startMonitoring } from '@/test/support/renderApp';
import { storeSessions } from '@/test/support/storeSessions';

const NAP = { start: '2027-01-11T13:00', end: '2027-01-11T14:00' };

async function openLog(prepare?: Parameters<typeof renderApp>[0]['prepare']): Promise<void> {
  await renderApp({ prepare });
  await openTab('Sleep Log');
}

test('an empty log says that no sleep is recorded', async () => {
  await openLog();
  expect(screen.getByText('No sleep recorded yet.')).toBeOnTheScreen();
});

test('an unreadable month is reported and not shown as an empty log', async () => {
  await openLog(({ keyValueStorage }) => keyValueStorage.setItem('lulltide:1:sessions/2027-01', '['));
  expect(screen.getByText('Some of these days could not be read')).toBeOnTheScreen();
  expect(screen.queryByText('No sleep recorded yet.')).toBeNull();
});

test('the 30-day period includes a day that the 7-day period leaves out', async () => {
  await openLog(storeSessions({ start: '2026-12-20T13:00', end: '2026-12-20T13:50' }));
  await press('30 days', 'radio');
  expect(screen.getByLabelText('Daily average: 50 min')).toBeOnTheScreen();
});

test('a screen reader steps through the days of the chart', async () => {
  await openLog(storeSessions({ start: '2027-01-10T13:00', end: '2027-01-10T13:50' }));
  const chart = screen.getByRole('adjustable', { name: 'Sleep per day' });
  await act(async () => fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } }));
  expect(chart).toHaveAccessibilityValue({ text: 'Sunday 10 January: 50 min' });
});

test('the calendar opens a day of the previous month', async () => {
  await openLog(storeSessions({ start: '2026-12-20T13:00', end: '2026-12-20T13:50' }));
  await press('Choose a day');
  await press('Previous month');
  await press('Sunday 20 December: 50 min');
  expect(screen.getByLabelText('Day total: 50 min')).toBeOnTheScreen();
});

test('Undo brings a deleted session back', async () => {
  await openLog(storeSessions(NAP));
  await press('Edit sessions');
  await press('Delete the 13:00 session');
  expect(screen.getByText('No sleep recorded yet.')).toBeOnTheScreen();
  await press('Undo');
  expect(screen.getByLabelText('Day total: 1 h')).toBeOnTheScreen();
});

test('the running session is listed as in progress', async () => {
  await renderApp();
  await startMonitoring();
  await openTab('Sleep Log');
  await advanceSeconds(90);
  expect(screen.getByRole('button', { name: /^Session 19:42 – now\. 2 min asleep.*In progress$/ })).toBeOnTheScreen();
});

test('Monitor shows the timeline of the running session', async () => {
  await renderApp();
  await startMonitoring();
  await advanceSeconds(30);
  expect(screen.getByRole('adjustable', { name: 'Sleep timeline' })).toHaveAccessibilityValue({
    text: '19:42 – 19:43: Asleep, 1 min',
  });
});

test('Home adds up the sessions of a night that a feed split', async () => {
  await renderApp({
    prepare: storeSessions(
      { start: '2027-01-10T23:00', end: '2027-01-11T01:00' },
      { start: '2027-01-11T01:30', end: '2027-01-11T02:54' },
      NAP,
    ),
  });
  expect(
    screen.getByRole('button', { name: 'Last night: 3 h 24 min asleep. 2 sessions · No events' }),
  ).toBeOnTheScreen();
});
