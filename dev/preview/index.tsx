import '@expo/metro-runtime';
import { App } from '@airfield/mobile/src/App.tsx';
import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { createBrowserServices } from './src/createBrowserServices.ts';

const services = createBrowserServices();

function PreviewApp(): ReactElement {
  return <App services={services} />;
}

registerRootComponent(PreviewApp);
