import { EXPORT_LIFETIME_DAYS } from '@airfield/domain/recordsExport/schemas';
import { orderBy } from 'es-toolkit/array';
import { router } from 'expo-router';
import FileDown from 'lucide-react-native/icons/file-down';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useActiveRecords } from '../../sync/useActiveRecords.ts';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { IconButton } from '../../ui/IconButton.tsx';
import { mapLoadState } from '../../ui/loadState.ts';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { PermissionGuard } from '../records/PermissionGuard.tsx';
import { recordsExportCollection } from './queries.ts';
import { RecordsExportRow } from './RecordsExportRow.tsx';

function openForm(): void {
  router.push('/records-exports/new');
}

export function RecordsExportListScreen(): ReactElement {
  const state = mapLoadState(useActiveRecords(recordsExportCollection), (recordsExports) =>
    orderBy(recordsExports, ['createdAt'], ['desc']),
  );
  return (
    <PermissionGuard title="Records export" permission="records:manage">
      <Screen
        title="Records export"
        actions={<IconButton icon={Plus} label="New export" onPress={openForm} />}
      >
        <RecordList
          state={state}
          hasSeparateCards
          header={
            Boolean(state.data?.length) && (
              <Text variant="caption">Only you see these. Each is kept for {EXPORT_LIFETIME_DAYS} days.</Text>
            )
          }
          renderRow={(recordsExport) => <RecordsExportRow recordsExport={recordsExport} />}
          empty={
            <EmptyState
              icon={FileDown}
              tone="primary"
              title="Records for the inspector"
              message="Choose a period to get every inspection, repair and NOTAM as one PDF, and the same data as CSV."
              action={{ label: 'Export records', onPress: openForm }}
            />
          }
        />
      </Screen>
    </PermissionGuard>
  );
}
