import type { ReactElement } from 'react';
import { useAccount } from '../../sync/accountContext.ts';
import { refreshQueries } from '../../sync/recordCache.ts';
import { Column } from '../../ui/layout.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';
import { FormsAndInspectionsSection } from '../inspections/home/FormsAndInspectionsSection.tsx';
import { SyncBanner } from '../sync/SyncBanner.tsx';
import { AttentionSection } from './AttentionSection.tsx';
import { CountTiles } from './CountTiles.tsx';
import { HomeHeader } from './HomeHeader.tsx';

export function HomeScreen(): ReactElement {
  const { queryClient } = useAccount();
  return (
    <Column fill>
      <HomeHeader />
      <SyncBanner />
      <ScrollContent onRefresh={() => refreshQueries(queryClient)}>
        <CountTiles />
        <AttentionSection />
        <FormsAndInspectionsSection />
      </ScrollContent>
    </Column>
  );
}
