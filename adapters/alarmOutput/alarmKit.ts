import { customAlphabet } from 'nanoid/non-secure';

import { createSerialQueue } from '@/domain/serialQueue';
import { SECOND_MS } from '@/domain/time';
import type { IosAlarmModule } from '@/modules/alarm-output';

import type { SystemAlarms } from './alarmPath';
import { getSoundFileName } from './alarmSignals';
import { tryCallAsync } from './failures';

/** AlarmKit does not fire an alarm whose date passes while it is being scheduled. */
export const MIN_LEAD_MS = 2 * SECOND_MS;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const createRandomHex = customAlphabet('0123456789ABCDEF', 12);

export interface AlarmKit extends SystemAlarms {
  /** Whether the alarm is scheduled or alerting. */
  hasAlarm(id: string): Promise<boolean>;
}

/** Every UUID for `id` starts with its FNV-1a hash, so a later process finds the alarm without stored state. */
function getUuidPrefix(id: string): string {
  const hash = [...id].reduce(
    (value, character) => Math.imul(value ^ character.charCodeAt(0), FNV_PRIME),
    FNV_OFFSET_BASIS,
  );
  return `${(hash >>> 0).toString(16).toUpperCase().padStart(8, '0')}-0000-4000-8000-`;
}

/** Maps replaceable string ids to AlarmKit's single-use UUIDs. Calls for one id run in order. */
export function createAlarmKit(nativeModule: IosAlarmModule): AlarmKit {
  const enqueue = createSerialQueue();
  // Used if listing fails. Each postponement would otherwise leave behind an alarm that then fires.
  const knownUuids = new Set<string>();

  async function findUuids(id: string): Promise<string[]> {
    const uuids = await tryCallAsync('listing AlarmKit alarms', async () =>
      nativeModule.getAuthorization() === 'granted' ? nativeModule.getAlarmUuids() : [],
    );
    const prefix = getUuidPrefix(id);
    return (uuids ?? [...knownUuids]).filter((uuid) => uuid.startsWith(prefix));
  }

  async function cancelAlarms(id: string, retainedUuid?: string): Promise<void> {
    for (const uuid of await findUuids(id)) {
      if (uuid === retainedUuid) continue;
      knownUuids.delete(uuid);
      await tryCallAsync(`cancelling alarm "${id}"`, () => nativeModule.cancelAlarm(uuid));
    }
  }

  return {
    schedule: ({ id, at, title, sound }) =>
      enqueue(id, async () => {
        const uuid = getUuidPrefix(id) + createRandomHex();
        const isScheduled = await tryCallAsync(`scheduling alarm "${id}"`, async () => {
          if (nativeModule.getAuthorization() !== 'granted') return false;
          await nativeModule.scheduleAlarm(
            uuid,
            Math.max(at, Date.now() + MIN_LEAD_MS),
            title,
            getSoundFileName(sound),
          );
          knownUuids.add(uuid);
          return true;
        });
        // The old alarm is cancelled last, so the OS holds one at every moment. After a failure it would fire too early.
        await cancelAlarms(id, uuid);
        return isScheduled ?? false;
      }),
    cancel: (id) => enqueue(id, () => cancelAlarms(id)),
    hasAlarm: (id) => enqueue(id, async () => (await findUuids(id)).length > 0),
  };
}
