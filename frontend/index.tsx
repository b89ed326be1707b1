import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';
import { readEnvironment } from '@/config/environment';
import { createDeviceServices } from '@/services/deviceServices';

const services = createDeviceServices(readEnvironment());

function App() {
  return <AppRoot services={services} />;
}

registerRootComponent(App);
