import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { AppProviders } from './features/shell/AppProviders.tsx';
import type { Services } from './platform/services.ts';

// RootLayout hides the splash screen once the fonts have loaded.
void preventAutoHideAsync();

const routeContext = require.context('./app');

export function App({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
