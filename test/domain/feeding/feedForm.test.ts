import { createFeedFormSchema, getFeedFormValues, type FeedFormValues } from '@/domain/feeding/feedForm';

const NOW = Date.parse('2027-01-11T00:20');
const FEED = { id: 'feed', at: Date.parse('2027-01-11T00:10:42'), note: '' };

function parseForm(changes: Partial<FeedFormValues>, feed = FEED, openedAt = NOW, now = openedAt) {
  return createFeedFormSchema(feed, openedAt, () => now).safeParse({
    ...getFeedFormValues(feed, openedAt),
    ...changes,
  });
}

describe('createFeedFormSchema', () => {
  it('moves a feed to an earlier time today', () => {
    expect(parseForm({ time: '00:05' }).data?.at).toBe(Date.parse('2027-01-11T00:05'));
  });

  it('moves a feed to yesterday', () => {
    expect(parseForm({ day: 'yesterday', time: '23:50' }).data?.at).toBe(Date.parse('2027-01-10T23:50'));
  });

  it('refuses a time in the future', () => {
    expect(parseForm({ time: '23:50' }).error?.issues).toMatchObject([{ path: ['time'] }]);
  });

  it('keeps the day on which the editor opened after midnight passes', () => {
    const feed = { ...FEED, at: Date.parse('2027-01-10T23:50') };

    const { data } = parseForm({ time: '23:40' }, feed, Date.parse('2027-01-10T23:59'), NOW);

    expect(data?.at).toBe(Date.parse('2027-01-10T23:40'));
  });

  it('keeps an unchanged time in the hour that daylight saving repeats', () => {
    const feed = { ...FEED, at: Date.parse('2027-10-31T01:30Z') };

    expect(parseForm({ note: '90 ml' }, feed, Date.parse('2027-10-31T09:00')).data?.at).toBe(feed.at);
  });

  it('accepts a note of 100 characters between spaces', () => {
    expect(parseForm({ note: ` ${'a'.repeat(100)} ` }).data?.note).toHaveLength(100);
  });

  it('refuses a note of 101 characters', () => {
    expect(parseForm({ note: 'a'.repeat(101) }).error?.issues).toMatchObject([
      { path: ['note'], message: 'Use up to 100 characters.' },
    ]);
  });
});
