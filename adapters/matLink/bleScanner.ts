import { Platform } from 'react-native';
import { ScanMode, type BleManager, type Device } from 'react-native-ble-plx';

import { MAT_SERVICE_UUID } from '@/domain/mat/gattProfile';

import type { DiscoveredMat, MatLink } from './types';

// Android reports nothing for a scan that starts after this many within the window.
const ANDROID_SCAN_LIMIT = 5;
const ANDROID_SCAN_WINDOW_MS = 30_000;

const DEFAULT_MAT_NAME = 'Sensor mat';
const UNKNOWN_RSSI = -100;

function toDiscoveredMat({ id, localName, name, rssi }: Device): DiscoveredMat {
  // iOS reports an unavailable RSSI as 127.
  return { id, name: localName || name || DEFAULT_MAT_NAME, rssi: rssi !== null && rssi < 0 ? rssi : UNKNOWN_RSSI };
}

export function createBleScanner(getManager: () => BleManager): Pick<MatLink, 'scan' | 'stopScan'> {
  let recentStartTimesMs: number[] = [];
  let finishActiveScan: (() => void) | null = null;

  function getThrottleDelayMs(): number {
    if (Platform.OS !== 'android' || recentStartTimesMs.length < ANDROID_SCAN_LIMIT) return 0;
    return Math.max(0, recentStartTimesMs[0] + ANDROID_SCAN_WINDOW_MS - performance.now());
  }

  return {
    stopScan: () => finishActiveScan?.(),

    scan(timeoutMs, onDiscover) {
      finishActiveScan?.();
      const manager = getManager();
      return new Promise((resolve, reject) => {
        let timer = setTimeout(startScan, getThrottleDelayMs());
        finishActiveScan = finishScan;

        function finishScan(error?: unknown): void {
          if (finishActiveScan !== finishScan) return;
          finishActiveScan = null;
          clearTimeout(timer);
          // Stopping fails only if Bluetooth has already ended the scan.
          manager.stopDeviceScan().catch(() => undefined);
          if (error) reject(error);
          else resolve();
        }

        function startScan(): void {
          recentStartTimesMs = [...recentStartTimesMs, performance.now()].slice(-ANDROID_SCAN_LIMIT);
          timer = setTimeout(() => finishScan(), timeoutMs);
          manager
            .startDeviceScan([MAT_SERVICE_UUID], { scanMode: ScanMode.LowLatency }, (error, device) => {
              if (error) finishScan(error);
              else if (device) onDiscover(toDiscoveredMat(device));
            })
            .catch(finishScan);
        }
      });
    },
  };
}
