export {
  createMemoryAlarmOutput as createFakeAlarmOutput,
  type MemoryAlarmOutput as FakeAlarmOutput,
} from '@/dev/standIns/memoryAlarmOutput';
