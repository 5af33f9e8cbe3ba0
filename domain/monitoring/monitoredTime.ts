import { SAMPLE_RATE_HZ } from '@/domain/mat/types';
import { SECOND_MS } from '@/domain/time';

import { BREATH_TIMEOUT_MS } from './signalTracker';

export const SAMPLE_INTERVAL_SEC = 1 / SAMPLE_RATE_HZ;

/** A late packet arrives within the breath timeout, so a lag that lasts this long is due to lost packets. */
const LAG_WINDOW_SEC = BREATH_TIMEOUT_MS / SECOND_MS;
const LAG_TOLERANCE_SEC = 0.1;

/** The time of one session that passes with signal and presence, in seconds from 0. */
export interface MonitoredTime {
  /** Returns the time of the packet's first sample. The others follow at `SAMPLE_INTERVAL_SEC`. */
  addPacket(sampleCount: number, now: number): number;
  /** Stops the time at the latest packet, until the next one. */
  pause(): void;
  isPaused(): boolean;
  /** Never decreases. Advances between packets too, so that a late packet cannot delay a deadline. */
  getTimeSec(now: number): number;
}

export function createMonitoredTime(): MonitoredTime {
  let lastPacketAt: number | null = null;
  let lastPacketSec = 0;
  let lastSampleSec = 0;
  let reportedSec = 0;
  let windowStartSec = 0;
  let minLagSec = Infinity;

  function skipLostSamples(): void {
    minLagSec = Math.min(minLagSec, lastPacketSec - lastSampleSec);
    if (lastPacketSec - windowStartSec < LAG_WINDOW_SEC) return;
    if (minLagSec > LAG_TOLERANCE_SEC) lastSampleSec += minLagSec;
    windowStartSec = lastPacketSec;
    minLagSec = Infinity;
  }

  function extrapolateTimeSec(now: number): number {
    return lastPacketAt === null ? lastPacketSec : lastPacketSec + (now - lastPacketAt) / SECOND_MS;
  }

  return {
    addPacket(sampleCount, now) {
      const firstSampleSec = lastSampleSec + SAMPLE_INTERVAL_SEC;
      lastSampleSec += sampleCount * SAMPLE_INTERVAL_SEC;
      lastPacketSec = Math.max(extrapolateTimeSec(now), lastSampleSec);
      lastPacketAt = now;
      skipLostSamples();
      return firstSampleSec;
    },

    pause() {
      lastPacketAt = null;
    },

    isPaused: () => lastPacketAt === null,

    getTimeSec(now) {
      reportedSec = Math.max(reportedSec, extrapolateTimeSec(now));
      return reportedSec;
    },
  };
}
