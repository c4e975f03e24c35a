import { registerRootComponent } from 'expo';

import { createDeviceBilling, createDeviceServices } from './src/api/createDeviceServices';
import { createRootComponent } from './src/App';

registerRootComponent(
  createRootComponent({ ...createDeviceServices(), billing: createDeviceBilling() }),
);
