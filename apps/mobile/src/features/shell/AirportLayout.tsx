import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession } from '../../api/sessionContext.ts';
import { getAccountKey } from '../../api/sessionManager.ts';
import { useIsReadOnly } from '../../sync/accountContext.ts';
import { ReadOnlyContext } from '../../ui/BottomBar.tsx';
import { ScreenBannerContext } from '../../ui/Screen.tsx';
import { ActiveAirportProvider } from '../airports/ActiveAirportProvider.tsx';
import { AssetSync } from '../assets/AssetSync.tsx';
import { SyncBanner } from '../sync/SyncBanner.tsx';
import { AccountProvider } from './AccountProvider.tsx';
import { BackgroundSync } from './BackgroundSync.tsx';

const FORM_ROUTE_PATTERN = /\/(new|edit|convert)$/;
const SYNC_BANNER = <SyncBanner />;

/** The signed-in app. Its tree is mounted anew for each user and each airport. */
export function AirportLayout(): ReactElement | null {
  const session = useSession();
  const isReadOnly = useIsReadOnly();
  if (!session) return null;

  return (
    <AccountProvider key={getAccountKey(session)} session={session}>
      <ActiveAirportProvider>
        <BackgroundSync />
        <ReadOnlyContext value={isReadOnly}>
          <ScreenBannerContext value={SYNC_BANNER}>
            <AssetSync>
              <Stack
                screenOptions={({ route }) => ({
                  headerShown: false,
                  animation: FORM_ROUTE_PATTERN.test(route.name) ? 'slide_from_bottom' : 'default',
                })}
              />
            </AssetSync>
          </ScreenBannerContext>
        </ReadOnlyContext>
      </ActiveAirportProvider>
    </AccountProvider>
  );
}
