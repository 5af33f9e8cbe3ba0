import * as fc from 'fast-check';

import { createSimulatedSensors } from '@/dev/mat/simulatedSensors';
import { ALARM_RULES, getSoundingAlarm } from '@/domain/monitoring/alarmRules';
import { createMonitor, type MonitorState } from '@/domain/monitoring/monitor';
import type { Alarm } from '@/domain/monitoring/types';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { isBreathingAlarm } from '@/domain/sleep/events';

const STEP_MS = 200;

function createBiasedBoolean(trueWeight: number): fc.Arbitrary<boolean> {
  return fc.nat(trueWeight).map((value) => value > 0);
}

/** A stretch of constant conditions, which may begin with Acknowledge. */
const phase = fc.record({
  stepCount: fc.oneof(fc.integer({ min: 1, max: 10 }), fc.integer({ min: 100, max: 350 })),
  bpm: fc.constantFrom(0, 0, 12, 40, 95),
  motionLevel: fc.constantFrom(0, 0, 160),
  batteryPercent: fc.constantFrom(80, 80, 5),
  isPresent: createBiasedBoolean(4),
  isBreathSent: createBiasedBoolean(6),
  isStatusSent: createBiasedBoolean(6),
  isAcknowledged: fc.boolean(),
});
type Phase = typeof phase extends fc.Arbitrary<infer Value> ? Value : never;

interface Step {
  now: number;
  isAcknowledge: boolean;
  before: MonitorState;
  after: MonitorState;
  bpm: number | null;
  silenceMs: number;
}

function* runPhases(phases: Phase[]): Generator<Step> {
  const { controls, readSamples, readStatus } = createSimulatedSensors(1);
  let idCount = 0;
  const createId = (): string => String((idCount += 1));
  const monitor = createMonitor({ startAt: 0, settings: DEFAULT_SETTINGS, isResumingSession: false, createId });
  let now = 0;
  let lastBreathAt = 0;
  let lastStatusAt = 0;

  function runStep(isAcknowledge: boolean, action: () => void): Step {
    const before = { ...monitor.state };
    action();
    const { bpm } = monitor.takeReadings();
    const silenceMs = now - Math.min(lastBreathAt, lastStatusAt);
    return { now, isAcknowledge, before, after: { ...monitor.state }, bpm, silenceMs };
  }

  for (const { stepCount, isAcknowledged, isBreathSent, isStatusSent, ...conditions } of phases) {
    controls.setBreathingRate(conditions.bpm);
    controls.setMotion(conditions.motionLevel);
    controls.setBattery(conditions.batteryPercent);
    controls.setPresence(conditions.isPresent);
    if (isAcknowledged) yield runStep(true, () => monitor.acknowledge(now));
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      now += STEP_MS;
      yield runStep(false, () => monitor.evaluate(now));
      if (isStatusSent && now % 1000 === 0) {
        lastStatusAt = now;
        yield runStep(false, () => monitor.handleStatus(readStatus(), now));
      }
      if (isBreathSent) {
        lastBreathAt = now;
        yield runStep(false, () => monitor.handleSamples(readSamples(5), now));
      }
    }
  }
}

/** Checks `isSatisfied` on every step for which `isRelevant` holds, and that there are such steps. */
function expectInvariant(isRelevant: (step: Step) => boolean, isSatisfied: (step: Step) => boolean): void {
  let relevantCount = 0;
  fc.assert(
    fc.property(fc.array(phase, { minLength: 5, maxLength: 20 }), (phases) => {
      const relevantSteps = [...runPhases(phases)].filter(isRelevant);
      relevantCount += relevantSteps.length;
      expect(relevantSteps.find((step) => !isSatisfied(step))).toBeUndefined();
    }),
    { seed: 1, numRuns: 20 },
  );
  expect(relevantCount).toBeGreaterThan(0);
}

function getSoundingBreathingTypes({ alarms }: MonitorState): string[] {
  return alarms.filter((alarm) => alarm.isSounding && isBreathingAlarm(alarm)).map(({ type }) => type);
}

function getStartedAlarms({ before, after }: Step): Alarm[] {
  const wasSounding = (id: string): boolean => before.alarms.some((alarm) => alarm.id === id && alarm.isSounding);
  return after.alarms.filter(({ id, isSounding }) => isSounding && !wasSounding(id));
}

it('shows the sounding alarm of the highest priority', () => {
  const getPriorities = ({ after }: Step): number[] =>
    after.alarms.filter(({ isSounding }) => isSounding).map(({ type }) => ALARM_RULES[type].priority);
  expectInvariant(
    (step) => getPriorities(step).length > 1,
    (step) => ALARM_RULES[getSoundingAlarm(step.after.alarms)!.type].priority === Math.min(...getPriorities(step)),
  );
});

it('silences a breathing alarm only by Acknowledge', () => {
  expectInvariant(
    ({ before, isAcknowledge }) => !isAcknowledge && getSoundingBreathingTypes(before).length > 0,
    ({ before, after }) =>
      getSoundingBreathingTypes(before).every((type) => getSoundingBreathingTypes(after).includes(type)),
  );
});

it('starts a breathing alarm only with signal and presence', () => {
  expectInvariant(
    (step) => getStartedAlarms(step).some(isBreathingAlarm),
    ({ after, silenceMs }) => after.isWatching && silenceMs < 3000,
  );
});

it('has a disconnect alarm that sounds or counts down after 5 s of silence', () => {
  expectInvariant(
    ({ silenceMs }) => silenceMs >= 5000,
    ({ after }) =>
      after.alarms.some(
        ({ type, isSounding, realarmAt }) => type === 'disconnect' && (isSounding || realarmAt !== null),
      ),
  );
});

it('keeps apnea silent for at most 60 s while the status is apnea', () => {
  expectInvariant(
    ({ after }) => after.status === 'apnea',
    ({
      after: {
        alarms: [alarm],
      },
      now,
    }) => alarm.type === 'apnea' && (alarm.isSounding || (alarm.realarmAt !== null && alarm.realarmAt <= now + 60_000)),
  );
});

it('never sounds an acknowledged alarm again within 60 s', () => {
  expectInvariant(
    (step) => getStartedAlarms(step).some(({ acknowledgedAt }) => acknowledgedAt !== null),
    (step) => getStartedAlarms(step).every(({ acknowledgedAt }) => step.now - (acknowledgedAt ?? -Infinity) >= 60_000),
  );
});

it('never repeats a wake or battery alarm', () => {
  expectInvariant(
    ({ after }) =>
      after.alarms.some(({ type, acknowledgedAt }) => !ALARM_RULES[type].isRepeating && acknowledgedAt !== null),
    (step) =>
      getStartedAlarms(step).every(
        ({ type, acknowledgedAt }) => acknowledgedAt === null || !['wake', 'battery'].includes(type),
      ),
  );
});

it('reads Normal only with a fresh rate within the limits', () => {
  expectInvariant(
    ({ after }) => after.status === 'normal',
    ({ bpm, silenceMs }) => bpm !== null && bpm >= 20 && bpm <= 70 && silenceMs < 3000,
  );
});
