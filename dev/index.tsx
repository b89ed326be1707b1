import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';

import { createDevServices } from './client/devServices';

const services = createDevServices();

function DevApp() {
  return <AppRoot services={services} />;
}

registerRootComponent(DevApp);
