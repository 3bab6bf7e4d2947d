import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { App } from './src/App.tsx';
import { createDeviceServices } from './src/platform/device/createDeviceServices.ts';

const services = createDeviceServices();

function DeviceApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(DeviceApp);
