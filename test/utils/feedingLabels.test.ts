import { sortByNextOccurrence } from '@/domain/feeding/occurrences';
import { createFixedReminder, createIntervalReminder } from '@/test/fixtures/reminders';
import { formatLastFeed, formatNextFeed, formatReminderSummary } from '@/utils/feedingLabels';

const NOW = Date.parse('2027-01-11T09:00');

describe('formatReminderSummary', () => {
  it.each([
    [createIntervalReminder({ intervalHours: 2.5 }), true, 'Every 2 h 30 min from 08:00 · next\u00a010:30'],
    [createFixedReminder(), false, 'Every day at 10:30 PM'],
    [createFixedReminder({ times: ['12:00', '17:00'], enabled: false }), true, '12:00, 17:00 · off'],
    [
      createFixedReminder({ times: ['01:00', '02:00', '03:00', '04:00', '05:00'] }),
      true,
      '5 times a day · next\u00a001:00',
    ],
  ])('summarises reminder %#', (reminder, uses24HourClock, expected) => {
    expect(formatReminderSummary(sortByNextOccurrence([reminder], NOW)[0], uses24HourClock)).toBe(expected);
  });
});

describe('formatNextFeed', () => {
  it('gives no time for a disabled reminder', () => {
    const reminders = sortByNextOccurrence([createFixedReminder({ enabled: false })], NOW);

    expect(formatNextFeed(reminders, true)).toBe('Reminders are off');
  });

  it('does not present unreadable reminders as none', () => {
    expect(formatNextFeed(null, true)).toBe('Not available');
  });
});

describe('formatLastFeed', () => {
  it('says "just now" for a feed logged since the clock last ticked', () => {
    expect(formatLastFeed([{ id: 'feed', at: NOW + 40_000, note: '' }], NOW)).toBe('Last fed just now');
  });
});
