import { registerRootComponent } from 'expo';
import { App } from './App';
import { createDeviceServices } from './src/services';

const services = createDeviceServices();
services.splashScreen.keepVisible();

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
