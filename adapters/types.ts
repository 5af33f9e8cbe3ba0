import type { ComponentType } from 'react';

import type { AlarmOutput } from './alarmOutput/types';
import type { AudioPlayer } from './audioPlayer/types';
import type { DateTimePickerProps } from './dateTimePicker/types';
import type { DeviceControl } from './deviceControl/types';
import type { FileAccess } from './fileAccess/types';
import type { KeyValueStorage } from './keyValueStorage/types';
import type { MatLink } from './matLink/types';
import type { Notifier } from './notifier/types';

/** The device capabilities that the services use. */
export interface ServiceAdapters {
  matLink: MatLink;
  notifier: Notifier;
  alarmOutput: AlarmOutput;
  audioPlayer: AudioPlayer;
  fileAccess: FileAccess;
  keyValueStorage: KeyValueStorage;
  deviceControl: DeviceControl;
}

/** Everything that an entry point passes to `createApp`. */
export interface Adapters extends ServiceAdapters {
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
