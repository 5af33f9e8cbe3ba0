import { registerRootComponent } from 'expo';

import { createDeviceAdapters } from '@/adapters/createDeviceAdapters';
import { createBleMatLink } from '@/adapters/matLink/bleMatLink';
import { createApp } from '@/app/createApp';

registerRootComponent(createApp(createDeviceAdapters(createBleMatLink())).App);
