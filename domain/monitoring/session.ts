import type { BreathingLimits } from '@/domain/breathing/types';
import type { SegmentKind, SignalLossCause } from '@/domain/sleep/types';
import { MINUTE_MS } from '@/domain/time';

import { createBreathingTracker, type BreathingTracker } from './breathingTracker';
import type { SignalState } from './signalTracker';
import type { SegmentStart, SessionEnd } from './types';
import { createWakeTracker, type WakeState, type WakeTracker } from './wakeTracker';

const OFF_MAT_TIMEOUT_MS = 5 * MINUTE_MS;
const NO_SIGNAL_TIMEOUT_MS = 10 * MINUTE_MS;

/** A gap keeps the most specific cause that is seen during it. */
const CAUSE_SPECIFICITY: Record<SignalLossCause, number> = {
  matSilent: 0,
  linkLost: 1,
  appStopped: 1,
  bluetoothOff: 2,
};

/** The state that restarts with each sleep session. */
export interface Session {
  readonly startAt: number;
  readonly breathing: BreathingTracker;
  readonly wake: WakeTracker;
  /** Returns the segment that replaces the current one, or null if the current one continues. */
  updateSegment(now: number, signal: SignalState): SegmentStart | null;
  /** Returns how the session has ended, or null if it continues. Call it after `updateSegment`. */
  findEnd(now: number): SessionEnd | null;
}

function getSegmentKind({ matStatus }: SignalState, { isAwake }: WakeState): SegmentKind {
  if (matStatus === null) return 'noSignal';
  if (!matStatus.isPresent) return 'offMat';
  return isAwake ? 'awake' : 'asleep';
}

function isOnMat(kind: SegmentKind): boolean {
  return kind === 'asleep' || kind === 'awake';
}

export function createSession(firstSegment: SegmentStart, limits: BreathingLimits): Session {
  const { startAt } = firstSegment;
  const wake = createWakeTracker(startAt);
  let segment = firstSegment;
  let offMatSinceAt: number | null = null;

  function getTransitionAt(kind: SegmentKind, now: number, signal: SignalState): number {
    if (kind === 'noSignal') return signal.lostAt ?? now;
    return isOnMat(kind) && isOnMat(segment.kind) ? wake.state.changedAt : now;
  }

  return {
    startAt,
    wake,
    breathing: createBreathingTracker(limits, startAt),

    updateSegment(now, signal) {
      const kind = getSegmentKind(signal, wake.state);
      if (kind !== segment.kind) {
        segment = {
          kind,
          cause: kind === 'noSignal' ? signal.cause : null,
          startAt: Math.max(segment.startAt, getTransitionAt(kind, now, signal)),
        };
        if (kind === 'offMat') offMatSinceAt ??= now;
        if (isOnMat(kind)) offMatSinceAt = null;
        return segment;
      }
      if (segment.cause === null || CAUSE_SPECIFICITY[signal.cause] <= CAUSE_SPECIFICITY[segment.cause]) return null;
      segment = { ...segment, cause: signal.cause };
      return segment;
    },

    findEnd(now) {
      if (segment.kind === 'noSignal' && now - segment.startAt >= NO_SIGNAL_TIMEOUT_MS) {
        return { at: segment.startAt + NO_SIGNAL_TIMEOUT_MS, state: 'interrupted' };
      }
      if (segment.kind === 'offMat' && offMatSinceAt !== null && now - offMatSinceAt >= OFF_MAT_TIMEOUT_MS) {
        return { at: offMatSinceAt, state: 'ended' };
      }
      return null;
    },
  };
}
