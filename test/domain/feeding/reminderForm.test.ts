import {
  getReminderFormValues,
  parseReminderRule,
  reminderFormSchema,
  type ReminderFormValues,
} from '@/domain/feeding/reminderForm';
import { createFixedReminder, createIntervalReminder } from '@/test/fixtures/reminders';

const TWELVE_TIMES = Array.from({ length: 12 }, (_, index) => `${index + 10}:00`);

function parseForm(changes: Partial<ReminderFormValues>) {
  return reminderFormSchema.safeParse({ ...getReminderFormValues(null), ...changes });
}

describe('reminderFormSchema', () => {
  it.each([
    ['2.5', 2.5],
    ['2,5', 2.5],
    [' 3 ', 3],
    [',5', 0.5],
    ['3.', 3],
    ['12', 12],
    ['3 h', 3],
    ['4 Hours', 4],
    ['2:30', 2.5],
    ['2h30', 2.5],
    ['٢٫٥', 2.5],
  ])('reads the interval "%s" as %d hours', (intervalHours, expected) => {
    expect(parseForm({ intervalHours }).data).toMatchObject({ intervalHours: expected });
  });

  it.each(['', '0', '0.49', '12.1', '-3', 'three', '2.5.1', '1e1', '2:75', '30 min', ','])(
    'refuses the interval "%s" with a message on that field',
    (intervalHours) => {
      expect(parseForm({ intervalHours }).error?.issues).toMatchObject([
        { path: ['intervalHours'], message: 'Enter a number of hours from 0.5 to 12.' },
      ]);
    },
  );

  it('refuses a fixed reminder without times', () => {
    expect(parseForm({ type: 'fixed' }).error?.issues).toMatchObject([
      { path: ['times'], message: 'Add at least one time.' },
    ]);
  });

  it('refuses a 13th time', () => {
    expect(parseForm({ type: 'fixed', times: [...TWELVE_TIMES, '23:00'] }).error?.issues).toMatchObject([
      { path: ['times'], message: expect.stringContaining('up to 12 times') },
    ]);
  });

  it('merges duplicate times before counting them', () => {
    expect(parseForm({ type: 'fixed', times: ['21:00', ...TWELVE_TIMES] }).data).toMatchObject({ times: TWELVE_TIMES });
  });

  it('ignores the fields of the other type', () => {
    const { data } = parseForm({ label: 'Solids', type: 'fixed', times: ['12:00'], intervalHours: '99' });

    expect(data).toEqual({ label: 'Solids', enabled: true, type: 'fixed', times: ['12:00'] });
  });

  it('gives a blank label the default', () => {
    expect(parseForm({ label: '  ' }).data?.label).toBe('Feed');
  });

  it('refuses a label of 41 characters', () => {
    expect(parseForm({ label: 'a'.repeat(41) }).error?.issues).toMatchObject([{ path: ['label'] }]);
  });
});

describe('getReminderFormValues', () => {
  it.each([createIntervalReminder(), createIntervalReminder({ intervalHours: 2 + 20 / 60 }), createFixedReminder()])(
    'returns values that parse back to reminder %#',
    (reminder) => {
      expect({ id: reminder.id, ...reminderFormSchema.parse(getReminderFormValues(reminder)) }).toEqual(reminder);
    },
  );
});

describe('parseReminderRule', () => {
  it('returns null while the interval is invalid', () => {
    expect(parseReminderRule({ ...getReminderFormValues(null), intervalHours: '0' })).toBeNull();
  });
});
