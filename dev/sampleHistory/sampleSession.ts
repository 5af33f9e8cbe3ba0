import { getGaps } from '@/domain/sleep/gaps';
import { appendSegment } from '@/domain/sleep/segments';
import { createSessionRecord, type SessionHeader } from '@/domain/sleep/session';
import type { BreathEvent, EventType, SessionRecord, SleepSegment, TimeRange, TrendPoint } from '@/domain/sleep/types';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

import type { SampleRandom } from './sampleRandom';

interface Incident {
  /** Per `INCIDENT_INTERVAL_MS`. */
  probability: number;
  durationSec: [min: number, max: number];
  segments?: Pick<SleepSegment, 'kind' | 'cause'>[];
  event?: { type: EventType; alarmDelaySec: number; bpm?: [min: number, max: number]; notes?: string[] };
}

const INCIDENT_INTERVAL_MS = 40 * MINUTE_MS;
const SLEEP_CYCLE_MS = 55 * MINUTE_MS;

const INCIDENTS: Incident[] = [
  {
    probability: 0.12,
    durationSec: [240, 840],
    segments: [{ kind: 'awake', cause: null }],
    event: { type: 'wake', alarmDelaySec: 20 },
  },
  { probability: 0.02, durationSec: [70, 280], segments: [{ kind: 'offMat', cause: null }] },
  {
    probability: 0.02,
    durationSec: [20, 480],
    segments: (['linkLost', 'matSilent', 'bluetoothOff'] as const).map((cause) => ({ kind: 'noSignal', cause })),
    event: { type: 'disconnect', alarmDelaySec: 5 },
  },
  { probability: 0.003, durationSec: [120, 540], segments: [{ kind: 'noSignal', cause: 'appStopped' }] },
  {
    probability: 0.014,
    durationSec: [18, 34],
    event: { type: 'slow', alarmDelaySec: 11, bpm: [14, 18], notes: ['Deep asleep and pink. Picked up by itself.'] },
  },
  {
    probability: 0.008,
    durationSec: [24, 38],
    event: {
      type: 'fast',
      alarmDelaySec: 18,
      bpm: [74, 82],
      notes: ['Felt warm, so we took a layer off.', 'Blocked nose.'],
    },
  },
  {
    probability: 0.004,
    durationSec: [22, 28],
    event: {
      type: 'apnea',
      alarmDelaySec: 20,
      notes: ['Had rolled to the edge of the mat. Breathing when I got there.'],
    },
  },
];

function createEvent(
  id: string,
  range: TimeRange,
  template: NonNullable<Incident['event']>,
  random: SampleRandom,
): BreathEvent {
  const raisedAt = range.startAt + template.alarmDelaySec * SECOND_MS;
  const minBpm = template.bpm ? random.getInteger(...template.bpm) : null;
  return {
    id,
    type: template.type,
    ...range,
    raisedAt,
    acknowledgedAt: raisedAt + random.getInteger(4, 25) * SECOND_MS,
    minBpm,
    maxBpm: minBpm === null ? null : minBpm + 1,
    note: template.notes && random.isHit(0.6) ? random.pickItem(template.notes) : '',
  };
}

function createTrendPoints(range: TimeRange, segments: readonly SleepSegment[], random: SampleRandom): TrendPoint[] {
  const gaps = getGaps(segments);
  const awakeSegments = segments.filter(({ kind }) => kind === 'awake');
  const restingBpm = random.getInteger(32, 37);
  const startTempC = random.getInteger(192, 212) / 10;
  const points: TrendPoint[] = [];
  for (let at = range.startAt + MINUTE_MS - SECOND_MS; at < range.endAt; at += MINUTE_MS) {
    const containsPoint = ({ startAt, endAt }: TimeRange): boolean => startAt <= at && at < endAt;
    if (gaps.some(containsPoint)) continue;
    const isAwake = awakeSegments.some(containsPoint);
    const elapsedMs = at - range.startAt;
    const cycleBpm = 3 * Math.sin((2 * Math.PI * elapsedMs) / SLEEP_CYCLE_MS);
    points.push({
      at,
      bpm: Math.round(restingBpm + cycleBpm + random.getInteger(-1, 1) + (isAwake ? 10 : 0)),
      soundDb: isAwake ? random.getInteger(48, 68) : random.getInteger(31, 34),
      tempC: Math.round(10 * (startTempC - 1.8 * (1 - Math.exp(-elapsedMs / (3 * HOUR_MS))))) / 10,
    });
  }
  return points;
}

export function createSampleSession(header: SessionHeader, range: TimeRange, random: SampleRandom): SessionRecord {
  const { endAt } = range;
  let segments: SleepSegment[] = [{ kind: 'asleep', cause: null, ...range }];
  const events: BreathEvent[] = [];
  for (let at = range.startAt; at + INCIDENT_INTERVAL_MS < endAt; at += INCIDENT_INTERVAL_MS) {
    const incident = INCIDENTS.find(({ probability }) => random.isHit(probability));
    if (!incident) continue;
    const startAt = at + random.getInteger(300, 1500) * SECOND_MS;
    const incidentRange = { startAt, endAt: startAt + random.getInteger(...incident.durationSec) * SECOND_MS };
    if (incident.segments) {
      segments = appendSegment(segments, { ...random.pickItem(incident.segments), startAt, endAt });
      segments = appendSegment(segments, { kind: 'asleep', cause: null, startAt: incidentRange.endAt, endAt });
    }
    if (incident.event)
      events.push(createEvent(`${header.id}-${events.length}`, incidentRange, incident.event, random));
  }
  return createSessionRecord(header, { segments, events, trendPoints: createTrendPoints(range, segments, random) });
}
