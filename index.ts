import { registerRootComponent } from 'expo';

import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { createBleMatLink } from '@/adapters/matLink/bleMatLink';
import { reloadOnTimeZoneChange } from '@/adapters/timeZone/reloadOnTimeZoneChange';
import { createApp } from '@/app/createApp';
import { isAppIdle } from '@/services/isAppIdle';

const { App, services } = createApp(createDeviceAdapters(createBleMatLink()));
reloadOnTimeZoneChange(() => isAppIdle(services));
registerRootComponent(App);
