import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { AlertRow } from './AlertRow.tsx';
import { useAlertMutations } from './mutations.ts';
import { useAlerts } from './queries.ts';

export function InboxScreen(): ReactElement {
  const alerts = useAlerts();
  const { markAllAlertsRead } = useAlertMutations();
  const newestAlert = alerts.data?.[0];
  return (
    <Screen
      title="Inbox"
      actions={
        <IconButton
          icon={SlidersHorizontal}
          label="E-mail settings"
          onPress={() => router.push('/account')}
        />
      }
    >
      <RecordList
        state={alerts}
        renderRow={(alert) => <AlertRow alert={alert} />}
        getSectionTitle={(alert) => (alert.read ? 'Earlier' : 'Unread')}
        renderSectionAction={(title) =>
          title === 'Unread' &&
          newestAlert && <TextButton label="Mark all read" onPress={() => markAllAlertsRead(newestAlert)} />
        }
        empty={
          <EmptyState
            icon={Bell}
            title="No alerts"
            message="New findings, approvals and sign-offs that need you appear here."
          />
        }
      />
    </Screen>
  );
}
