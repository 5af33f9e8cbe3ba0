import { NORMAL_BPM } from '@/dev/mat/breathSignal';
import { RESTING_MOTION_LEVEL } from '@/dev/mat/simulatedSensors';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

import type { SimulatedPhone } from './simulatedPhone';

export interface FaultContext {
  phone: SimulatedPhone;
  /** Returns an integer from `min` to `max`. */
  getRandomInt(min: number, max: number): number;
  setPaused(isPaused: boolean): void;
  /** Measures the apnea delay of the current pause from the next packet. */
  restartPause(): void;
  kill(): Promise<void>;
  launch(): Promise<void>;
  /** False while the app is killed or suspended, or has neither timers nor packets. */
  isAppRunning(): boolean;
}

/** Applies a fault and undoes it. Each yielded value is a number of milliseconds to wait. */
export type Fault = (context: FaultContext) => AsyncGenerator<number, void>;

/** Faults of one group follow each other. The groups run at the same time, so their faults overlap. */
export interface FaultGroup {
  maxIntervalMs: number;
  faults: Record<string, Fault>;
}

/** Mostly short, and one time in five long enough to end a session. */
function getOutageMs({ getRandomInt }: FaultContext): number {
  return getRandomInt(1, 5) === 1 ? getRandomInt(4 * MINUTE_MS, 14 * MINUTE_MS) : getRandomInt(500, MINUTE_MS);
}

function getStream({ getRandomInt }: FaultContext): 'breath' | 'status' {
  return getRandomInt(0, 1) === 0 ? 'breath' : 'status';
}

async function* applyFor(durationMs: number, setFault: (isActive: boolean) => void): ReturnType<Fault> {
  setFault(true);
  yield durationMs;
  setFault(false);
}

async function* flap({ getRandomInt }: FaultContext, setFault: (isActive: boolean) => void): ReturnType<Fault> {
  for (let remainingCount = getRandomInt(5, 25); remainingCount > 0; remainingCount -= 1) {
    yield* applyFor(getRandomInt(300, 4 * SECOND_MS), setFault);
    yield getRandomInt(3 * SECOND_MS, 8 * SECOND_MS);
  }
}

/** If no status reports the lift within 1 s, nothing tells its step in the signal from a breath. */
async function* liftDuringPause({ phone, getRandomInt, restartPause }: FaultContext): ReturnType<Fault> {
  let isReported = false;
  const unsubscribe = phone.mat.onDelivered((status) => {
    isReported ||= status?.isPresent === false;
  });
  phone.mat.setPresence(false);
  yield SECOND_MS;
  unsubscribe();
  if (!isReported) restartPause();
  yield getRandomInt(0, 3 * SECOND_MS);
  phone.mat.setPresence(true);
  if (!isReported) restartPause();
}

const BABY_FAULTS: Record<string, Fault> = {
  pause: ({ getRandomInt, setPaused }) => applyFor(getRandomInt(5 * SECOND_MS, 2 * MINUTE_MS), setPaused),
  async *pauseWithPresenceFlap(context) {
    context.setPaused(true);
    yield* flap(context, (isMissed) => {
      context.phone.mat.channel.isPresenceMissed = isMissed;
    });
    context.setPaused(false);
  },
  async *pauseWithShortLifts(context) {
    context.setPaused(true);
    for (let remainingCount = context.getRandomInt(5, 25); remainingCount > 0; remainingCount -= 1) {
      yield* liftDuringPause(context);
      yield context.getRandomInt(3 * SECOND_MS, 8 * SECOND_MS);
    }
    context.setPaused(false);
  },
  lift: (context) => applyFor(getOutageMs(context), (isAbsent) => context.phone.mat.setPresence(!isAbsent)),
  movement: ({ phone, getRandomInt }) =>
    applyFor(getRandomInt(5 * SECOND_MS, 3 * MINUTE_MS), (isMoving) =>
      phone.mat.setMotion(isMoving ? getRandomInt(80, 220) : RESTING_MOTION_LEVEL),
    ),
  fastBreathing: ({ phone, getRandomInt }) =>
    applyFor(getRandomInt(20 * SECOND_MS, 2 * MINUTE_MS), (isFast) =>
      phone.mat.setBreathingRate(isFast ? getRandomInt(75, 110) : NORMAL_BPM),
    ),
};

const SIGNAL_FAULTS: Record<string, Fault> = {
  linkLoss: (context) =>
    applyFor(getOutageMs(context), (isOff) => context.phone.mat.setPower(!isOff, context.getRandomInt(0, 1) * 20_000)),
  linkFlap: (context) => flap(context, (isOff) => context.phone.mat.setPower(!isOff)),
  bluetoothOff: (context) =>
    applyFor(getOutageMs(context), (isOff) => context.phone.mat.setBluetoothState(isOff ? 'off' : 'ready')),
  silentStream(context) {
    const stream = getStream(context);
    return applyFor(getOutageMs(context), (isSilent) => context.phone.mat.setStreamSilent(stream, isSilent));
  },
  malformedPackets(context) {
    const stream = getStream(context);
    return applyFor(getOutageMs(context), (isMalformed) => context.phone.mat.setStreamMalformed(stream, isMalformed));
  },
  packetLoss: ({ phone, getRandomInt }) =>
    applyFor(getRandomInt(MINUTE_MS, 5 * MINUTE_MS), (isLossy) => {
      phone.mat.channel.lossRate = isLossy ? getRandomInt(2, 30) / 100 : 0;
    }),
  packetBursts: ({ phone, getRandomInt }) =>
    applyFor(getRandomInt(MINUTE_MS, 5 * MINUTE_MS), (isBursty) => {
      phone.mat.channel.burstIntervalMs = isBursty ? getRandomInt(400, 1600) : 0;
    }),
  async *suspension(context) {
    const { time, mat } = context.phone;
    const wereTimersRunning = time.areAppTimersRunning;
    yield* applyFor(getOutageMs(context), (isSuspended) => {
      time.areAppTimersRunning = wereTimersRunning && !isSuspended;
      mat.channel.isBlocked = isSuspended;
    });
  },
  async *kill(context) {
    await context.kill();
    yield getOutageMs(context);
    await context.launch();
  },
  // An app that is not running cannot correct the watchdog, which the OS times by the wall clock.
  async *clockChange({ phone, getRandomInt, isAppRunning }) {
    if (isAppRunning()) phone.time.shiftWallClock(getRandomInt(-2 * HOUR_MS, 2 * HOUR_MS));
    yield 2 * SECOND_MS;
  },
};

const STORAGE_FAULTS: Record<string, Fault> = {
  // The first few writes still succeed, so that a save can fail between its keys.
  failedWrites: ({ phone, getRandomInt }) =>
    applyFor(getRandomInt(10 * SECOND_MS, 8 * MINUTE_MS), (isFailing) => {
      phone.keyValueStorage.remainingWriteCount = isFailing ? getRandomInt(0, 6) : Infinity;
    }),
};

export const FAULT_GROUPS: FaultGroup[] = [
  { maxIntervalMs: 4 * MINUTE_MS, faults: BABY_FAULTS },
  { maxIntervalMs: 4 * MINUTE_MS, faults: SIGNAL_FAULTS },
  { maxIntervalMs: 40 * MINUTE_MS, faults: STORAGE_FAULTS },
];
