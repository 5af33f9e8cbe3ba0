import type { ServiceAdapters } from '@/adapters/types';
import type { SimulatedMat } from '@/dev/mat/simulatedMat';
import type { BrowserNotifier } from '@/dev/standIns/browserNotifier';
import type { MemoryAlarmOutput } from '@/dev/standIns/memoryAlarmOutput';
import type { MemoryDeviceControl } from '@/dev/standIns/memoryDeviceControl';

export interface Fault {
  label: string;
  /** At most one fault of a group is active. */
  group: string;
  setActive(isActive: boolean): void;
}

const OTHER_MATS = [
  { id: 'D1:22:8E:41:7C:05', name: 'Lulltide Mat 7C05', rssi: -74 },
  { id: 'E8:90:13:6B:A4:1F', name: 'Lulltide Mat A41F', rssi: -89 },
];

export function createLinkFaults(mat: SimulatedMat): Fault[] {
  return [
    {
      label: 'Bluetooth off',
      group: 'bluetooth',
      setActive: (isOff) => mat.setBluetoothState(isOff ? 'off' : 'ready'),
    },
    {
      label: 'Bluetooth denied',
      group: 'bluetooth',
      setActive: (isDenied) => mat.setBluetoothState(isDenied ? 'denied' : 'ready'),
    },
    { label: 'Connects fail', group: 'connect', setActive: mat.setConnectFailing },
    { label: 'Other mats nearby', group: 'scan', setActive: (areNear) => mat.setOtherMats(areNear ? OTHER_MATS : []) },
  ];
}

interface StandIns {
  notifier: BrowserNotifier;
  alarmOutput: MemoryAlarmOutput;
  deviceControl: MemoryDeviceControl;
}

function hasStandIns(adapters: ServiceAdapters): adapters is ServiceAdapters & StandIns {
  return 'setPermission' in adapters.notifier;
}

/** Empty on a phone, whose adapters are real: change its own settings there. */
export function createPhoneFaults(adapters: ServiceAdapters): Fault[] {
  if (!hasStandIns(adapters)) return [];
  const { notifier, alarmOutput, deviceControl } = adapters;
  return [
    {
      label: 'Notifications denied',
      group: 'notifications',
      setActive: (isDenied) => notifier.setPermission(isDenied ? 'denied' : 'granted'),
    },
    {
      label: 'Alarms denied',
      group: 'alarms',
      setActive: (isDenied) => alarmOutput.setStatus({ permission: isDenied ? 'denied' : 'granted' }),
    },
    {
      label: 'Alarm volume low',
      group: 'volume',
      setActive: (isLow) => alarmOutput.setStatus({ volume: isLow ? 0.1 : 1, canRaiseVolume: !isLow }),
    },
    {
      label: 'Phone at 9%',
      group: 'battery',
      setActive: (isLow) => deviceControl.setBattery({ percent: isLow ? 9 : 90, isCharging: !isLow }),
    },
  ];
}
