import LockIcon from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { goBack } from '../../ui/navigation.ts';
import { Screen } from '../../ui/Screen.tsx';
import { ScrollContent } from '../../ui/ScrollContent.tsx';

interface LockedFormProps {
  title: string;
  heading: string;
  message: string;
}

/** Replaces a form that its record's status no longer allows. */
export function LockedForm({ title, heading, message }: LockedFormProps): ReactElement {
  return (
    <Screen title={title} variant="form">
      <ScrollContent>
        <EmptyState
          icon={LockIcon}
          title={heading}
          message={message}
          action={{ label: 'Go back', onPress: goBack }}
        />
      </ScrollContent>
    </Screen>
  );
}
