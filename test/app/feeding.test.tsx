import { act, fireEvent, screen } from '@testing-library/react-native';

import type { FeedingReminder, FeedLog } from '@/domain/feeding/types';
import { feedsCollection, remindersCollection } from '@/services/feeding/feedingRepository';
import { createFixedReminder, createIntervalReminder } from '@/test/fixtures/reminders';
import { advanceSeconds, openTab, pickDate, press, renderApp, startMonitoring } from '@/test/support/renderApp';

const FEED = { id: 'feed', at: Date.parse('2027-01-11T08:04'), note: '120 ml' };

interface Options {
  reminders?: FeedingReminder[];
  feeds?: FeedLog[];
  prepare?: NonNullable<Parameters<typeof renderApp>[0]>['prepare'];
}

function renderHome({ reminders = [], feeds = [], prepare }: Options = {}) {
  return renderApp({
    now: '2027-01-11T09:00:00',
    async prepare(context) {
      await context.storage.write(remindersCollection, reminders);
      await context.storage.write(feedsCollection, feeds, '2027-01');
      await prepare?.(context);
    },
  });
}

async function renderFeeding(options?: Options) {
  const app = await renderHome(options);
  await openTab('Feeding');
  return app;
}

async function typeText(label: string, text: string): Promise<void> {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
}

describe('the reminder editor', () => {
  it('previews the times of an interval typed with a decimal comma', async () => {
    await renderFeeding();
    await press('Add reminder');

    await typeText('Hours between feeds', '2,5');

    expect(screen.getByText('10:30, 13:00, 15:30, 18:00, 20:30, 23:00')).toBeOnTheScreen();
  });

  it('refuses an interval above 12 h with a message', async () => {
    const { notifier } = await renderFeeding();
    await press('Add reminder');

    await typeText('Hours between feeds', '13');
    await press('Save');

    expect(screen.getByRole('alert', { name: 'Enter a number of hours from 0.5 to 12.' })).toBeOnTheScreen();
    expect(notifier.pending).toEqual([]);
  });

  it('refuses a reminder without times with a message', async () => {
    await renderFeeding();
    await press('Add reminder');

    await press('At set times', 'radio');
    await press('Save');

    expect(screen.getByRole('alert', { name: 'Add at least one time.' })).toBeOnTheScreen();
  });

  it('refuses a 13th time with a message', async () => {
    const times = Array.from({ length: 12 }, (_, index) => `${index + 10}:00`);
    await renderFeeding({ reminders: [createFixedReminder({ times })] });
    await press(/^Dream feed/);

    await press('Add a time');

    expect(screen.getByRole('alert', { name: /up to 12 times/ })).toBeOnTheScreen();
    expect(screen.queryByText('Time 13')).toBeNull();
  });

  it('merges duplicate times on Save', async () => {
    await renderFeeding({ reminders: [createFixedReminder()] });
    await press(/^Dream feed/);

    await press('Add a time');
    await pickDate('Time 2', new Date('2027-01-11T22:30'));
    await press('Save');

    expect(screen.getByText('Every day at 22:30')).toBeOnTheScreen();
  });

  it('asks before discarding edits', async () => {
    await renderFeeding();
    await press('Add reminder');
    await typeText('Label', 'Night');

    await press('Close');
    await press('Keep editing');

    expect(screen.getByDisplayValue('Night')).toBeOnTheScreen();
  });

  it("restores a deleted reminder's notifications on Undo", async () => {
    const { notifier } = await renderFeeding({ reminders: [createFixedReminder()] });
    await press(/^Dream feed/);
    await press('Delete');
    expect(notifier.pending).toEqual([]);

    await press('Undo');

    expect(notifier.pending).toHaveLength(2);
  });
});

describe('notifications', () => {
  it('are explained when denied, with Open Settings', async () => {
    const { deviceControl } = await renderFeeding({ prepare: ({ notifier }) => notifier.setPermission('denied') });

    await press('Open Settings');

    expect(screen.getByRole('alert', { name: /Reminders won’t appear or sound/ })).toBeOnTheScreen();
    expect(deviceControl.openedSettings).toEqual(['app']);
  });

  it('are requested when the first reminder is saved', async () => {
    const { notifier } = await renderFeeding({ prepare: ({ notifier }) => notifier.setPermission('undetermined') });

    await press('Add a reminder');
    await press('Save');

    expect(notifier.pending[0].at).toBe(Date.parse('2027-01-11T11:00'));
  });
});

describe('feeds', () => {
  it('are logged with one tap', async () => {
    await renderFeeding();

    await press('Log feed now');

    expect(screen.getByRole('button', { name: 'Feed at 09:00' })).toBeOnTheScreen();
  });

  it('are logged once on a double tap', async () => {
    await renderFeeding();

    await press('Log feed now');
    await advanceSeconds(0.3);
    await press('Log feed now');

    expect(screen.getByText('1 feed')).toBeOnTheScreen();
  });

  it('take a note and another time afterwards', async () => {
    await renderFeeding({ feeds: [FEED] });
    await press('Feed at 08:04, 120 ml');

    await typeText('Note', 'Left side');
    await pickDate('Time', new Date('2027-01-11T07:50'));
    await press('Save');

    expect(screen.getByRole('button', { name: 'Feed at 07:50, Left side' })).toBeOnTheScreen();
  });

  it('come back on Undo after Delete', async () => {
    await renderFeeding({ feeds: [FEED] });
    await press('Feed at 08:04, 120 ml');
    await press('Delete');
    expect(screen.getByText('No feeds logged today')).toBeOnTheScreen();

    await press('Undo');

    expect(screen.getByRole('button', { name: 'Feed at 08:04, 120 ml' })).toBeOnTheScreen();
  });

  it('keep the typed note if the save is refused', async () => {
    const { keyValueStorage } = await renderFeeding({ feeds: [FEED] });
    await press('Feed at 08:04, 120 ml');
    await typeText('Note', 'Left side');

    keyValueStorage.areReadsFailing = true;
    await press('Save');

    expect(screen.getByText(/That wasn’t saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Left side')).toBeOnTheScreen();
  });

  it('are not shown as empty when they are unreadable', async () => {
    await renderFeeding({
      prepare: ({ keyValueStorage }) => keyValueStorage.values.set('lulltide:1:feeds/2027-01', '{'),
    });

    expect(screen.getByRole('heading', { name: 'Your feeds could not be read' })).toBeOnTheScreen();
  });
});

describe('outside the Feeding tab', () => {
  it('Home shows the next and the last feed', async () => {
    await renderHome({ reminders: [createIntervalReminder()], feeds: [FEED] });

    expect(screen.getByRole('button', { name: 'Next feed: 11:00. Last fed 56 min ago' })).toBeOnTheScreen();
  });

  it('Monitor logs a feed while the baby is off the mat', async () => {
    const { simulatedMat, services } = await renderHome();
    await startMonitoring();
    simulatedMat.setPresence(false);
    await advanceSeconds(3);

    await press('Log feed now');

    expect(services.feeding.store.getState().recentFeeds).toHaveLength(1);
  });
});
