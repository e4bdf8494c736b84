import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { createDeviceServices } from '@/services/createDeviceServices';

registerRootComponent(createApp(createDeviceServices()));
