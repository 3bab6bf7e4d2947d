import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useAccount } from '../../sync/accountContext.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { MutationCard } from './MutationCard.tsx';
import { useUnsentChanges } from './queries.ts';
import { UploadCard } from './UploadCard.tsx';

export function SyncScreen(): ReactElement {
  const { sendQueues } = useAccount();
  const changes = useUnsentChanges();
  return (
    <Screen title="Sync">
      <RecordList
        state={{
          status: 'ready',
          data: changes,
          refetch: () => Promise.resolve(sendQueues()),
        }}
        renderRow={(change) =>
          'method' in change ? <MutationCard mutation={change} /> : <UploadCard upload={change} />
        }
        hasSeparateCards
        empty={
          <EmptyState
            icon={CloudCheck}
            tone="success"
            title="Everything is sent"
            message="Changes and files wait here until the server has them."
          />
        }
      />
    </Screen>
  );
}
