import '@/utils/installTextDecoder';

import { registerRootComponent } from 'expo';

import { createApp } from '@/app/createApp';
import { createDeviceServices } from '@/services/createDeviceServices';

registerRootComponent(createApp(createDeviceServices()));
