import { expect, type Page } from '@playwright/test';

import { openTab } from './support';

/** Records an interrupted nap from 10:00 to 13:00 today with a gap, an awakening and `alarmCount` apnea alarms. */
export async function recordEventfulNap(page: Page, alarmCount: number): Promise<void> {
  await page.evaluate((count) => {
    const { sleep } = lulltide.services;
    const startAt = new Date().setHours(10, 0, 0, 0);
    const kindsBySecond = { 9000: 'noSignal', 9600: 'asleep', 10_000: 'awake', 10_300: 'offMat', 10_500: 'asleep' };
    let kind = 'asleep';
    sleep.startSession({ at: startAt, matId: 'mat' });
    for (let second = 1; second <= 10_800; second += 1) {
      const at = startAt + second * 1000;
      kind = kindsBySecond[second] ?? kind;
      sleep.recordSegment({ kind, cause: kind === 'noSignal' ? 'bluetoothOff' : null, startAt: at });
      const alarmPhaseSec = second < count * 200 ? second % 200 : 0;
      const amplitude = alarmPhaseSec > 130 && alarmPhaseSec <= 155 ? 30 : 2000;
      sleep.recordSamples(
        Array.from({ length: 25 }, (_, index) => amplitude * Math.sin((second + index / 25) * 3.6)),
        at,
      );
      const bpm = kind === 'offMat' ? null : 35 + 3 * Math.sin(second / 500);
      sleep.recordTick(
        at,
        kind === 'noSignal' ? null : { bpm, soundDb: kind === 'awake' ? 61 : 33, tempC: 20 + second / 9000 },
      );
      if (alarmPhaseSec !== 150) continue;
      const times = { startAt: at - 20_000, raisedAt: at, endAt: at + 6000, acknowledgedAt: at + 9000 };
      sleep.recordEvent({ id: `apnea-${second}`, type: 'apnea', minBpm: null, maxBpm: null, ...times });
    }
    sleep.endSession(startAt + 10_800_000, 'interrupted');
  }, alarmCount);
}

export async function openLatestReport(page: Page): Promise<void> {
  await openTab(page, 'Sleep Log');
  await page
    .getByRole('button', { name: /^Session / })
    .first()
    .click();
  await expect(page.getByRole('slider', { name: 'Breathing rate' }).locator('canvas')).toBeVisible();
}
