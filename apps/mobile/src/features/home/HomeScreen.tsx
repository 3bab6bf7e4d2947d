import type { ReactElement } from 'react';
import { useAccount } from '../../sync/accountContext.ts';
import { usePermission } from '../../sync/airportContext.ts';
import { refreshQueries } from '../../sync/recordCache.ts';
import { Column } from '../../ui/layout.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { FormsAndInspectionsSection } from '../inspections/home/FormsAndInspectionsSection.tsx';
import { SyncBanner } from '../sync/SyncBanner.tsx';
import { AttentionSection } from './AttentionSection.tsx';
import { CountTiles } from './CountTiles.tsx';
import { HomeHeader } from './HomeHeader.tsx';
import { SetupSection } from './SetupSection.tsx';

export function HomeScreen(): ReactElement {
  const { queryClient } = useAccount();
  const canSetUp = usePermission('settings:write');
  return (
    <Column fill>
      <HomeHeader />
      <SyncBanner />
      <ScrollContent onRefresh={() => refreshQueries(queryClient)}>
        <CountTiles />
        <AttentionSection />
        {canSetUp && <SetupSection />}
        <FormsAndInspectionsSection />
      </ScrollContent>
    </Column>
  );
}
