import { NORMAL_BPM } from '@/dev/mat/breathSignal';
import { createRandom } from '@/dev/mat/random';
import { HOUR_MS, SECOND_MS } from '@/domain/time';

import { createAlarmChecker, type AlarmChecker, type AlarmFigures } from './alarmChecker';
import { FAULT_GROUPS, type FaultContext, type FaultGroup } from './faults';
import { findSessionViolations, readSessionDetails } from './sessionChecker';
import { createSimulatedPhone, DEFAULT_START_AT, type SimulatedPhone } from './simulatedPhone';

const MIN_FAULT_INTERVAL_MS = 10 * SECOND_MS;
const MAX_VIOLATION_COUNT = 3;
/** Clock changes can move a session this far from the night. */
const SEARCH_MARGIN_MS = 20 * 24 * HOUR_MS;

export interface NightResult extends AlarmFigures {
  seed: number;
  violations: string[];
  faultCounts: Record<string, number>;
  sessionCount: number;
}

/** Yields the number of milliseconds to wait before its next step. */
type Task = AsyncGenerator<number, void>;

async function runTasks(phone: SimulatedPhone, tasks: Task[], onStep: () => void): Promise<void> {
  const { time } = phone;
  let entries = tasks.map((task) => ({ task, dueMs: time.getElapsedMs() }));
  while (entries.length > 0) {
    const next = entries.reduce((earliest, entry) => (entry.dueMs < earliest.dueMs ? entry : earliest));
    while (time.getElapsedMs() < next.dueMs) {
      const stepMs = Math.min(SECOND_MS, next.dueMs - time.getElapsedMs());
      await time.advance(stepMs);
      // The app gets a full step to react to a fault.
      if (stepMs === SECOND_MS) onStep();
    }
    const step = await next.task.next();
    if (step.done) entries = entries.filter((entry) => entry !== next);
    else next.dueMs += step.value;
  }
}

function createFaultContext(phone: SimulatedPhone, checker: AlarmChecker, getRandom: () => number): FaultContext {
  return {
    phone,
    isAppRunning: checker.isAppRunning,
    getRandomInt: (min, max) => min + Math.floor(getRandom() * (max - min + 1)),
    restartPause: checker.restartPause,
    setPaused(isPaused) {
      phone.mat.setBreathingRate(isPaused ? 0 : NORMAL_BPM);
      checker.setPaused(isPaused);
    },
    async kill() {
      await phone.kill();
      checker.setKilled(true);
    },
    async launch() {
      checker.setKilled(false);
      await phone.launch();
      const { monitoring } = phone.services;
      // Told that monitoring has stopped, the parent starts it again.
      if (monitoring.store.getState().interruptedAt !== null) monitoring.start();
    },
  };
}

async function* injectFaults(
  context: FaultContext,
  group: FaultGroup,
  endMs: number,
  onFault: (name: string) => void,
): Task {
  const faults = Object.entries(group.faults);
  for (;;) {
    const intervalMs = context.getRandomInt(MIN_FAULT_INTERVAL_MS, group.maxIntervalMs);
    if (context.phone.time.getElapsedMs() + intervalMs >= endMs) return;
    yield intervalMs;
    const [name, fault] = faults[context.getRandomInt(0, faults.length - 1)];
    onFault(name);
    yield* fault(context);
  }
}

/** The parent answers whatever sounds every 2 to 90 s. */
async function* acknowledgeAlarms({ phone, getRandomInt, isAppRunning }: FaultContext, endMs: number): Task {
  while (phone.time.getElapsedMs() < endMs) {
    yield getRandomInt(2 * SECOND_MS, 90 * SECOND_MS);
    if (isAppRunning() && phone.alarmOutput.soundingAlarm !== null) phone.services.monitoring.acknowledge();
  }
}

/** Monitors for at least `durationMs` under random faults and checks the outcome. Equal seeds give equal results. */
export async function simulateNight(seed: number, durationMs: number): Promise<NightResult> {
  const getRandom = createRandom(seed);
  // Without timers, only a pending connect restores the link, as on iOS.
  const areTimersRunning = getRandom() < 0.75;
  const phone = await createSimulatedPhone({ seed, keepsConnectPending: !areTimersRunning || getRandom() < 0.5 });
  const violations: string[] = [];
  const faultCounts: Record<string, number> = {};
  const latestFaults: string[] = [];

  function getTimeLabel(): string {
    return `${(phone.time.getElapsedMs() / SECOND_MS).toFixed(1)} s`;
  }

  function reportViolation(message: string): void {
    if (violations.length >= MAX_VIOLATION_COUNT) return;
    violations.push(`At ${getTimeLabel()}: ${message} Latest faults: ${latestFaults.join(', ')}.`);
  }

  try {
    await phone.services.settings.updateSettings({ apneaSeconds: 10 + Math.floor(getRandom() * 21) });
    phone.services.monitoring.start();
    phone.deviceControl.setForeground(getRandom() < 0.25);
    phone.time.areAppTimersRunning = areTimersRunning;
    const checker = createAlarmChecker(phone, reportViolation);
    const context = createFaultContext(phone, checker, getRandom);
    const faultTasks = FAULT_GROUPS.map((group, groupIndex) =>
      injectFaults(context, group, durationMs, (name) => {
        faultCounts[name] = (faultCounts[name] ?? 0) + 1;
        latestFaults[groupIndex] = `${name} at ${getTimeLabel()}`;
      }),
    );
    await runTasks(phone, [...faultTasks, acknowledgeAlarms(context, durationMs)], checker.checkCoverage);

    phone.services.monitoring.stop();
    await phone.kill();
    if (phone.alarmOutput.pendingAlarms.length > 0) reportViolation('The OS still holds an alarm after Stop.');
    // A new process sees only what was written.
    await phone.launch();
    const range = { startAt: DEFAULT_START_AT - SEARCH_MARGIN_MS, endAt: DEFAULT_START_AT + SEARCH_MARGIN_MS };
    const details = await readSessionDetails(phone.services.sleep, range);
    violations.push(...findSessionViolations(details, checker.getMaxWatchedMs()));
    return { ...checker.figures, seed, violations, faultCounts, sessionCount: details.length };
  } finally {
    phone.dispose();
  }
}
