import { App } from '@airfield/mobile/src/App.tsx';
import type { ReactElement } from 'react';
import { createBrowserServices } from './createBrowserServices.ts';

const services = createBrowserServices();

export default function PreviewApp(): ReactElement {
  return <App services={services} />;
}
