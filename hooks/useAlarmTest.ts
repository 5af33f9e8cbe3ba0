import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { AlarmSound } from '@/domain/settings/settings';

interface AlarmTest {
  isTesting: boolean;
  startTest(sound: AlarmSound): void;
  stopTest(): void;
}

export function useAlarmTest(): AlarmTest {
  const { alarms } = useServices();
  const isTesting = useStore(alarms.store, (state) => state.testSound !== null);
  return { isTesting, startTest: alarms.startTest, stopTest: alarms.stopTest };
}
