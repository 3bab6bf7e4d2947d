import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState.tsx';
import type { UnavailableState } from './loadState.ts';
import { goBack } from './navigation.ts';
import { Screen } from './Screen.tsx';
import { ScrollContent } from './ScrollContent.tsx';
import { SkeletonDetail, SkeletonRows } from './Skeleton.tsx';

interface LoadFallbackProps {
  state: Pick<UnavailableState, 'status'> & Partial<UnavailableState>;
}

/** Explains why content is missing, in its place. */
export function LoadFallback({ state }: LoadFallbackProps): ReactElement {
  const retryAction = { label: 'Retry', onPress: () => void state.refetch?.() };
  const backAction = { label: 'Go back', onPress: goBack };

  switch (state.status) {
    case 'loading':
      return <SkeletonRows />;
    case 'offline':
      return (
        <EmptyState
          icon={CloudOff}
          title="Not available offline"
          message="This is not saved on this phone yet. It loads as soon as you are connected."
          action={retryAction}
        />
      );
    case 'error':
      return (
        <EmptyState
          icon={CircleAlert}
          tone="danger"
          title="This did not load"
          message={state.errorMessage ?? ''}
          action={retryAction}
        />
      );
    case 'no_access':
      return (
        <EmptyState
          icon={Lock}
          tone="warning"
          title="No access."
          message="Your role at this airport does not include this. A manager can change what you have access to."
          action={backAction}
        />
      );
    case 'not_found':
      return (
        <EmptyState
          icon={FileX}
          title="Not found"
          message="It may have been deleted, or it belongs to another airport."
          action={backAction}
        />
      );
  }
}

/** Stands in for a whole screen whose record is not available. */
export function FallbackScreen({ title, state }: LoadFallbackProps & { title: string }): ReactElement {
  return (
    <Screen title={title}>
      <ScrollContent>
        {state.status === 'loading' ? <SkeletonDetail /> : <LoadFallback state={state} />}
      </ScrollContent>
    </Screen>
  );
}
