import { act, fireEvent, screen } from '@testing-library/react-native';

import { openTab, pickDate, press, renderApp } from '@/test/support/renderApp';

async function addReminderEveryThreeHours() {
  const app = await renderApp({ now: '2027-01-11T09:00:00' });
  await openTab('Feeding');
  await press('Add reminder');
  fireEvent.changeText(screen.getByLabelText('Label'), 'Daytime feeds');
  fireEvent.changeText(screen.getByLabelText('Hours between feeds'), '3');
  await pickDate('Starting at', new Date('2027-01-11T08:00'));
  await press('Save');
  return app;
}

describe('check 9: a reminder every 3 h from 08:00, at 09:00', () => {
  it('schedules the next notification at 11:00', async () => {
    const { notifier } = await addReminderEveryThreeHours();

    expect(notifier.pending[0]).toMatchObject({ kind: 'reminder', at: Date.parse('2027-01-11T11:00') });
    expect(screen.getByText('Every 3 h from 08:00 · next 11:00')).toBeOnTheScreen();
  });

  it('clears the pending notifications when it is disabled', async () => {
    const { notifier } = await addReminderEveryThreeHours();

    await act(async () => fireEvent(screen.getByRole('switch', { name: 'Daytime feeds' }), 'valueChange', false));

    expect(notifier.pending).toEqual([]);
  });
});
