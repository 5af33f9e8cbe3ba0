import type { DeviceControl } from '@/adapters/deviceControl/types';
import type { Notifier } from '@/adapters/notifier/types';
import type { ServiceAdapters } from '@/adapters/types';

import { createAlarmService } from './alarms/alarmService';
import { createAudioService } from './audio/audioService';
import { createBackupService } from './backup/backupService';
import { createFeedingService } from './feeding/feedingService';
import { createMatService } from './mat/matService';
import { createMonitoringService } from './monitoring/monitoringService';
import { createPreflightService } from './monitoring/preflightService';
import { createReportService } from './report/reportService';
import { createSettingsService } from './settings/settingsService';
import { createSleepService } from './sleep/sleepService';
import { createStorageService } from './storage/storageService';

export interface Services {
  storage: ReturnType<typeof createStorageService>;
  settings: ReturnType<typeof createSettingsService>;
  mat: ReturnType<typeof createMatService>;
  sleep: ReturnType<typeof createSleepService>;
  feeding: ReturnType<typeof createFeedingService>;
  audio: ReturnType<typeof createAudioService>;
  alarms: ReturnType<typeof createAlarmService>;
  preflight: ReturnType<typeof createPreflightService>;
  monitoring: ReturnType<typeof createMonitoringService>;
  report: ReturnType<typeof createReportService>;
  backup: ReturnType<typeof createBackupService>;
  /** The device capabilities that screens use directly. */
  device: Pick<
    DeviceControl,
    'getLocale' | 'isForeground' | 'onForegroundChange' | 'openAppSettings' | 'openBluetoothSettings' | 'openDialler'
  >;
  onNotificationTap: Notifier['onTap'];
  /** Opens the storage and reads every service's state from it. Never rejects: `storage.store` has the outcome. */
  load(): Promise<void>;
}

/** Called once, outside React, so that monitoring does not depend on any screen being mounted. */
export function createServices(adapters: ServiceAdapters): Services {
  const storage = createStorageService(adapters);
  const settings = createSettingsService({ storage });
  const base = { ...adapters, storage, settings };
  const mat = createMatService(base);
  const sleep = createSleepService(base);
  const feeding = createFeedingService(base);
  const audio = createAudioService(base);
  const features = { ...base, mat, sleep, feeding, audio };
  const alarms = createAlarmService(features);
  const preflight = createPreflightService(features);
  const monitoring = createMonitoringService({ ...features, alarms });
  const report = createReportService(features);
  const backup = createBackupService({ ...features, monitoring, reloadServices: load });

  async function load(): Promise<void> {
    await storage.open();
    if (storage.store.getState().status !== 'open') return;
    await settings.load();
    await Promise.all([mat.load(), sleep.load()]);
    await monitoring.load();
    await Promise.all([feeding.load(), audio.load(), preflight.check()]);
  }

  return {
    storage,
    settings,
    mat,
    sleep,
    feeding,
    audio,
    alarms,
    preflight,
    monitoring,
    report,
    backup,
    device: adapters.deviceControl,
    onNotificationTap: adapters.notifier.onTap,
    load,
  };
}
