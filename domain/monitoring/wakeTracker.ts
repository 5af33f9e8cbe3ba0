import type { MatStatus } from '@/domain/mat/types';
import type { Settings } from '@/domain/settings/settings';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

const MOTION_THRESHOLDS: Record<Settings['wakeSensitivity'], number> = { high: 60, med: 100, low: 150 };
const WAKE_DELAY_MS = 20 * SECOND_MS;
const SETTLE_DELAY_MS = 2 * MINUTE_MS;

export interface WakeState {
  isAwake: boolean;
  /** When the motion that led to `isAwake` began or ended. */
  changedAt: number;
}

export interface WakeTracker {
  readonly state: Readonly<WakeState>;
  /** `matStatus` is null without signal, which restarts both delays. */
  update(now: number, matStatus: MatStatus | null, sensitivity: Settings['wakeSensitivity']): void;
}

export function createWakeTracker(startAt: number): WakeTracker {
  const state: WakeState = { isAwake: false, changedAt: startAt };
  /** Since when the motion has contradicted `isAwake`. */
  let pendingSinceAt: number | null = null;

  return {
    state,

    update(now, matStatus, sensitivity) {
      const isMoving =
        matStatus !== null && matStatus.isPresent && matStatus.motionLevel > MOTION_THRESHOLDS[sensitivity];
      if (matStatus === null || isMoving === state.isAwake) {
        pendingSinceAt = null;
        return;
      }
      pendingSinceAt ??= now;
      if (now - pendingSinceAt < (isMoving ? WAKE_DELAY_MS : SETTLE_DELAY_MS)) return;
      state.isAwake = isMoving;
      state.changedAt = pendingSinceAt;
      pendingSinceAt = null;
    },
  };
}
