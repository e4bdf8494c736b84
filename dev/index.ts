import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';

import { createDevServices } from './createDevServices';

registerRootComponent(createApp(createDevServices()));
