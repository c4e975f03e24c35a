/* eslint-disable @typescript-eslint/no-require-imports -- each set of services loads only on its own platform */
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import type { Services } from '../src/api/types';
import { createRootComponent } from '../src/App';

const services: Services =
  Platform.OS === 'web'
    ? require('./browser/createBrowserServices').createBrowserServices()
    : require('./createPhoneServices').createPhoneServices();

registerRootComponent(createRootComponent(services));
