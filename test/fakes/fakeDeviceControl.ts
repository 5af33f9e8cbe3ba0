import { createMemoryDeviceControl, type MemoryDeviceControl } from '@/dev/standIns/memoryDeviceControl';

export type FakeDeviceControl = MemoryDeviceControl;

export function createFakeDeviceControl(): FakeDeviceControl {
  return createMemoryDeviceControl({ regionCode: 'GB', uses24HourClock: true, tempUnit: 'C' });
}
