import type { TerminalMap } from '@airfield/domain/terminalMaps/schemas';
import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { SPACING } from '../../ui/theme.ts';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { SyncBadge } from '../sync/SyncBadge.tsx';
import { useTerminalMaps } from './queries.ts';
import { TerminalMapPreview } from './TerminalMapPreview.tsx';

function openNewTerminalMap(): void {
  router.push('/terminal-maps/new');
}

function renderTerminalMap(terminalMap: TerminalMap): ReactElement {
  const { id, name } = terminalMap;
  return (
    <Column padding="md" style={{ paddingBottom: 0 }}>
      <TerminalMapPreview terminalMap={terminalMap} />
      <Row style={{ marginLeft: SPACING.xs, marginRight: -SPACING.sm }}>
        <Text variant="rowTitle" numberOfLines={2} style={{ flex: 1 }}>
          {name}
        </Text>
        <SyncBadge recordId={id} />
        <IconButton
          icon={Pencil}
          label={`Edit ${name}`}
          color="primary"
          onPress={() => router.push(`/terminal-maps/${id}/edit`)}
        />
      </Row>
    </Column>
  );
}

export function TerminalMapListScreen(): ReactElement {
  return (
    <PermissionGuard title="Terminal maps" permission="settings:write">
      <Screen
        title="Terminal maps"
        actions={<IconButton icon={Plus} label="New terminal map" onPress={openNewTerminalMap} />}
      >
        <RecordList
          state={useTerminalMaps()}
          renderRow={renderTerminalMap}
          hasSeparateCards
          empty={
            <EmptyState
              icon={Building}
              title="No terminal maps yet"
              message="Upload a picture of each floor, so that a work order can be pinned indoors."
              action={{ label: 'Add a floor plan', onPress: openNewTerminalMap }}
            />
          }
        />
      </Screen>
    </PermissionGuard>
  );
}
