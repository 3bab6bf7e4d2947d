import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useAccount } from '../../sync/accountContext.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { MutationCard } from './MutationCard.tsx';
import { useUnsentMutations } from './queries.ts';

export function SyncScreen(): ReactElement {
  const { mutationQueue } = useAccount();
  const mutations = useUnsentMutations();
  return (
    <Screen title="Sync">
      <RecordList
        state={{
          status: 'ready',
          data: mutations,
          refetch: () => Promise.resolve(mutationQueue.worker.runNow()),
        }}
        renderRow={(mutation) => <MutationCard mutation={mutation} />}
        hasSeparateCards
        empty={
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title="Everything is sent"
            message="Changes that you make offline wait here until the server has them."
          />
        }
      />
    </Screen>
  );
}
