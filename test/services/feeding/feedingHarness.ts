import { createFeedingService } from '@/services/feeding/feedingService';
import { createStorageService } from '@/services/storage/storageService';
import { createFakeDeviceControl } from '@/test/fakes/fakeDeviceControl';
import { createFakeNotifier } from '@/test/fakes/fakeNotifier';
import { createFakeStorage } from '@/test/fakes/fakeStorage';

/** Returns a loaded feeding service. Pass the fakes of an earlier harness to simulate a relaunch. */
export async function launchFeeding({ keyValueStorage = createFakeStorage(), notifier = createFakeNotifier() } = {}) {
  const deviceControl = createFakeDeviceControl();
  const storage = createStorageService({ keyValueStorage });
  await storage.open();
  const feeding = createFeedingService({ storage, notifier, deviceControl });
  await feeding.load();
  await jest.advanceTimersByTimeAsync(0);
  return { feeding, storage, keyValueStorage, notifier, deviceControl };
}
