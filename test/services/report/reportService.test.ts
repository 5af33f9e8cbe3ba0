import type { EventWaveform, SessionRecord } from '@/domain/sleep/types';
import { getWaveformRange } from '@/domain/sleep/waveform';
import { MINUTE_MS } from '@/domain/time';
import { formatAge } from '@/services/report/html/formatters';
import { renderWaveformChart } from '@/services/report/html/waveformChart';
import { createSessionRepository } from '@/services/sleep/sessionRepository';
import { createReportFixture, storeSampleMonth, type ReportFixture } from '@/test/fixtures/reportHistory';
import { createAlarm, createRecord } from '@/test/fixtures/reportRecords';

const NOW = Date.parse('2027-01-11T12:00');
const ALARM = createAlarm('2027-01-10T20:15');
const MARKUP_TEXT = '<b class="x">Tom & Jo</b>';
const ESCAPED_TEXT = '&lt;b class=&quot;x&quot;&gt;Tom &amp; Jo&lt;/b&gt;';

let fixture: ReportFixture;

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW });
  fixture = await createReportFixture();
  await fixture.settings.saveBaby({ name: 'Mia', birthDate: '2026-11-01' });
});
afterEach(() => jest.useRealTimers());

async function storeSession(options?: Parameters<typeof createRecord>[2]): Promise<SessionRecord> {
  const record = createRecord('2027-01-10T19:40', '2027-01-11T06:35', options);
  await createSessionRepository(fixture.storage).saveRecord(record);
  return record;
}

function getSharedHtml(): string {
  return fixture.fileAccess.sharedFiles[0].text;
}

function getSharedText(): string {
  return getSharedHtml()
    .replace(/<head>.*<\/head>|<[^>]+>/gs, ' ')
    .replace(/\s+/g, ' ');
}

describe('a session report', () => {
  async function shareSession({ session }: SessionRecord): Promise<void> {
    await fixture.report.shareSessionReport({ sessionId: session.id, startAt: session.startAt });
  }

  it('states the period and the sleep in it', async () => {
    await shareSession(await storeSession());

    expect(getSharedText()).toContain('One session, 10 January 2027, 19:40 to 11 January 2027, 06:35');
    expect(getSharedText()).toContain('Asleep on the mat 10 h 55 min');
  });

  it('lists an alarm with its length and note', async () => {
    await shareSession(await storeSession({ events: [{ ...ALARM, note: 'Had rolled over' }] }));

    expect(getSharedText()).toMatch(
      /1\. No breathing · Sun 10 Jan, 20:15 Lasted 25 s .* Parent’s note: Had rolled over/,
    );
  });

  it('states a gap with its cause', async () => {
    await shareSession(await storeSession({ changes: [['2027-01-11T06:30', 'noSignal', 'bluetoothOff']] }));

    expect(getSharedText()).toContain('Bluetooth was off 5 min');
  });

  it("states the session's limits, not today's", async () => {
    await shareSession(await storeSession({ slowBpm: 15 }));

    expect(getSharedText()).toContain('below 15 per minute above 70 per minute for 20 s');
  });

  it('says that a session was interrupted', async () => {
    await shareSession(await storeSession({ state: 'interrupted' }));

    expect(getSharedText()).toContain('Session Interrupted');
  });

  it('covers a session that has just started', async () => {
    fixture.sleep.startSession({ at: NOW, matId: 'mat' });

    const { sessions } = await fixture.sleep.readSessions({ startAt: NOW, endAt: NOW + MINUTE_MS });
    await fixture.report.shareSessionReport({ sessionId: sessions[0].id, startAt: NOW });

    expect(getSharedText()).toContain('Still running');
    expect(getSharedHtml()).not.toMatch(/NaN|Infinity|undefined/);
  });

  it('rejects for a session that does not exist', async () => {
    await expect(fixture.report.shareSessionReport({ sessionId: 'missing', startAt: NOW })).rejects.toThrow(
      '"missing"',
    );
  });
});

describe('a range report', () => {
  it('does not present an empty week as a week without alarms', async () => {
    await fixture.report.shareRangeReport(7);

    expect(getSharedText()).toContain('No sleep was recorded in these 7 days.');
    expect(getSharedText()).toContain('No time was watched, so no alarm could be recorded.');
  });

  it('says that Lulltide is not a medical device', async () => {
    await fixture.report.shareRangeReport(7);

    expect(getSharedText()).toContain('Lulltide is not a medical device.');
  });

  it('lists the feeds of each day', async () => {
    await fixture.feeding.saveFeed({ id: 'first', at: Date.parse('2027-01-10T08:04'), note: '120 ml' });
    await fixture.feeding.saveFeed({ id: 'second', at: Date.parse('2027-01-10T11:00'), note: '' });

    await fixture.report.shareRangeReport(7);

    expect(getSharedText()).toContain('Sun 10 Jan 2 08:04 120 ml · 11:00');
  });

  it('draws each of 200 alarms in a month', async () => {
    await storeSampleMonth(fixture, 200);

    await fixture.report.shareRangeReport(30);

    expect(getSharedHtml().match(/Breath waveform around the alarm/g)).toHaveLength(200);
  });

  it('follows the temperature unit', async () => {
    await storeSession();
    await fixture.settings.updateSettings({ tempUnit: 'F' });

    await fixture.report.shareRangeReport(7);

    expect(getSharedText()).toContain('68.0 °F');
  });

  it("follows the phone's 12-hour clock", async () => {
    await storeSession({ events: [ALARM] });
    fixture.deviceControl.locale = { ...fixture.deviceControl.locale, uses24HourClock: false };

    await fixture.report.shareRangeReport(7);

    expect(getSharedText()).toContain('Sun 10 Jan, 8:15 PM');
  });

  it('has a file name without personal data', async () => {
    await fixture.report.shareRangeReport(30);

    expect(fixture.fileAccess.sharedFiles[0].fileName).toBe('Lulltide-report-2027-01-11-30-days.pdf');
  });

  it('rejects if sharing fails', async () => {
    fixture.fileAccess.isShareFailing = true;

    await expect(fixture.report.shareRangeReport(7)).rejects.toThrow('share failure');
  });
});

describe("users' text", () => {
  it.each([
    ["the baby's name", () => fixture.settings.saveBaby({ name: MARKUP_TEXT, birthDate: '2026-11-01' })],
    ["an alarm's note", () => storeSession({ events: [{ ...ALARM, note: MARKUP_TEXT }] })],
    ["a feed's note", () => fixture.feeding.saveFeed({ id: 'feed', at: NOW, note: MARKUP_TEXT })],
  ])('stays text in %s', async (_, storeText) => {
    await storeText();

    await fixture.report.shareRangeReport(7);

    expect(getSharedHtml()).toContain(`<bdi>${ESCAPED_TEXT}</bdi>`);
    expect(getSharedHtml()).not.toContain(MARKUP_TEXT);
  });
});

describe('unreadable data', () => {
  it.each(['sessions/2027-01', 'feeds/2027-01', `events/session-${Date.parse('2027-01-10T19:40')}`])(
    'marks the report incomplete if it is %s',
    async (key) => {
      await storeSession({ events: [ALARM] });
      fixture.keyValueStorage.values.set(`lulltide:1:${key}`, '{');

      await fixture.report.shareRangeReport(7);

      expect(getSharedText()).toContain('This report is incomplete.');
    },
  );

  it('keeps an alarm whose waveform is unreadable', async () => {
    await storeSession({ events: [ALARM] });
    fixture.keyValueStorage.values.set(`lulltide:1:waveforms/${ALARM.id}`, '{');

    await fixture.report.shareRangeReport(7);

    expect(getSharedText()).toMatch(/1\. No breathing .* The waveform could not be read\./);
  });
});

describe('renderWaveformChart', () => {
  const range = getWaveformRange(ALARM.raisedAt);

  function getTracePath(runs: EventWaveform['runs']): string | undefined {
    return /class="line".* d="([^"]+)"\/><path class="limit"/.exec(
      renderWaveformChart({ ...range, runs }, ALARM).source,
    )?.[1];
  }

  it('does not enlarge sensor noise to the height of a breath', () => {
    expect(getTracePath([{ startAt: range.startAt, samples: [0, 1, 0] }])).toMatch(/^M0 \d+l0 0 1 -?[01] 1 -?[01]$/);
  });

  it('breaks the line where there was no signal', () => {
    const runs = [
      { startAt: range.startAt, samples: [0, 2000] },
      { startAt: range.startAt + 4000, samples: [2000, 0] },
    ];

    expect(getTracePath(runs)).toBe('M0 157l0 0 1 -157M100 0l0 0 1 157');
  });
});

describe('formatAge', () => {
  it.each([
    ['2027-01-10', '1 day'],
    ['2026-12-28', '2 weeks'],
    ['2026-10-11', '3 months'],
  ])('gives a baby born on %s the age "%s"', (birthDate, expected) => {
    expect(formatAge(birthDate, NOW)).toBe(expected);
  });
});
