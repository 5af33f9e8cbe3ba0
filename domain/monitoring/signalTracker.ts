import { SAMPLE_RATE_HZ, type MatStatus } from '@/domain/mat/types';
import type { SignalLossCause } from '@/domain/sleep/types';
import { SECOND_MS } from '@/domain/time';

export const BREATH_TIMEOUT_MS = 2 * SECOND_MS;
const STATUS_TIMEOUT_MS = 3 * SECOND_MS;
export const DISCONNECT_DELAY_MS = 5 * SECOND_MS;

/** Fewer consecutive samples do not restart the disconnect delay, so that stray packets cannot postpone the alarm. */
const STEADY_SAMPLE_COUNT = SAMPLE_RATE_HZ;

export type LinkProblem = Extract<SignalLossCause, 'linkLost' | 'bluetoothOff'>;

export interface SignalState {
  /** The latest status packet, or null before the first one and while the signal is lost. */
  matStatus: MatStatus | null;
  /** The last valid packet of a stream that has timed out, or null if neither has. */
  lostAt: number | null;
  /** Why the signal is lost. Meaningless while it is not. */
  cause: SignalLossCause;
  /** The condition of the disconnect alarm. */
  isDisconnected: boolean;
  /** When the disconnect condition begins or began, or null while the link and both streams are healthy. */
  disconnectAt: number | null;
}

export interface SignalTracker {
  /** As of the latest `update`. */
  readonly state: Readonly<SignalState>;
  handleSamples(sampleCount: number, now: number): void;
  handleStatus(status: MatStatus, now: number): void;
  setLinkProblem(problem: LinkProblem | null): void;
  hasTimedOut(now: number): boolean;
  update(now: number): void;
}

/** Times each stream from its last valid packet, or from `startAt` until it has one. */
export function createSignalTracker(startAt: number): SignalTracker {
  const state: SignalState = {
    matStatus: null,
    lostAt: null,
    cause: 'matSilent',
    isDisconnected: false,
    disconnectAt: null,
  };
  let lastStatus: MatStatus | null = null;
  let lastStatusAt = startAt;
  let lastSamplesAt = startAt;
  let lastSteadySamplesAt = startAt;
  let consecutiveSampleCount = STEADY_SAMPLE_COUNT;
  let lastUpdateAt = startAt;
  let linkProblem: LinkProblem | null = null;

  function hasTimedOut(now: number): boolean {
    return now - lastSamplesAt >= BREATH_TIMEOUT_MS || now - lastStatusAt >= STATUS_TIMEOUT_MS;
  }

  function getLostAt(now: number): number {
    return now - lastStatusAt >= STATUS_TIMEOUT_MS ? Math.min(lastStatusAt, lastSamplesAt) : lastSamplesAt;
  }

  function getCause(now: number): SignalLossCause {
    if (linkProblem !== null) return linkProblem;
    // A link problem remains the cause after the link is restored, until packets arrive.
    if (state.disconnectAt !== null) return state.cause;
    return now - lastUpdateAt >= BREATH_TIMEOUT_MS ? 'appStopped' : 'matSilent';
  }

  return {
    state,
    hasTimedOut,

    handleSamples(sampleCount, now) {
      if (now - lastSamplesAt >= BREATH_TIMEOUT_MS) consecutiveSampleCount = 0;
      consecutiveSampleCount += sampleCount;
      lastSamplesAt = now;
      if (consecutiveSampleCount >= STEADY_SAMPLE_COUNT) lastSteadySamplesAt = now;
    },

    handleStatus(status, now) {
      lastStatus = status;
      lastStatusAt = now;
    },

    setLinkProblem(problem) {
      linkProblem = problem;
    },

    update(now) {
      const isLost = hasTimedOut(now);
      const deadlineAt = Math.min(lastSteadySamplesAt, lastStatusAt) + DISCONNECT_DELAY_MS;
      state.isDisconnected = (isLost || state.isDisconnected) && now >= deadlineAt;
      const isUnhealthy = isLost || state.isDisconnected || linkProblem !== null;
      if (isUnhealthy) state.cause = getCause(now);
      state.disconnectAt = isUnhealthy ? deadlineAt : null;
      state.matStatus = isLost ? null : lastStatus;
      state.lostAt = isLost ? getLostAt(now) : null;
      lastUpdateAt = now;
    },
  };
}
