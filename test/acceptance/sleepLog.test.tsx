import { screen } from '@testing-library/react-native';

import { buildEvent, parseTime } from '@/test/domain/sleep/sleepBuilders';
import { openTab, press, renderApp } from '@/test/support/renderApp';
import { storeSessions } from '@/test/support/storeSessions';

test('check 7: a session from 23:30 to 01:10 gives 30 min on the first day and 70 min on the second', async () => {
  await renderApp({ prepare: storeSessions({ start: '2027-01-10T23:30', end: '2027-01-11T01:10' }) });
  await openTab('Sleep Log');
  expect(screen.getByRole('heading', { name: 'Monday 11 January' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Day total: 1 h 10 min')).toBeOnTheScreen();

  await press('Choose a day');
  await press('Sunday 10 January: 30 min');
  expect(screen.getByRole('heading', { name: 'Sunday 10 January' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Day total: 30 min')).toBeOnTheScreen();
});

test('check 11: deleting a session removes it and its events from the log and lowers the day’s total', async () => {
  const events = [buildEvent('slow', parseTime('2027-01-11T13:20'))];
  await renderApp({
    prepare: storeSessions(
      { start: '2027-01-11T09:00', end: '2027-01-11T09:45' },
      { start: '2027-01-11T13:00', end: '2027-01-11T14:00', events },
    ),
  });
  await openTab('Sleep Log');
  expect(screen.getByLabelText('Day total: 1 h 45 min')).toBeOnTheScreen();
  expect(screen.getByText('1 slow breathing')).toBeOnTheScreen();

  await press(/^Session 13:00 – 14:00/);
  await press('Delete session');

  expect(screen.getByLabelText('Day total: 45 min')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Session 13:00/ })).toBeNull();
  expect(screen.queryByText(/slow breathing/i)).toBeNull();
});
