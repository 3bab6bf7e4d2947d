import { pmOccurrenceQuerySchema } from '@airfield/domain/maintenance/schemas';
import { useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { OccurrenceRow } from './OccurrenceRow.tsx';
import { usePmOccurrences } from './queries.ts';

/** The items behind a compliance figure or a schedule's history. */
export function OccurrenceListScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ title?: string }>();
  const occurrences = usePmOccurrences(pmOccurrenceQuerySchema.safeParse(parameters).data ?? {});
  return (
    <Screen title={parameters.title ?? 'Maintenance items'}>
      <RecordList
        state={occurrences}
        renderRow={(occurrence) => <OccurrenceRow occurrence={occurrence} />}
        empty={
          <EmptyState
            icon={CalendarCheck}
            title="No items"
            message="Maintenance appears here once it falls due."
          />
        }
      />
    </Screen>
  );
}
