import { pmOccurrenceQuerySchema } from '@airfield/domain/maintenance/schemas';
import { toAirportTime } from '@airfield/domain/time/airportTime';
import { useLocalSearchParams } from 'expo-router';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Column } from '../../ui/layout.tsx';
import { RecordList } from '../../ui/RecordList.tsx';
import { Screen } from '../../ui/Screen.tsx';
import { Text } from '../../ui/Text.tsx';
import { OccurrenceRow } from './OccurrenceRow.tsx';
import { usePmOccurrences } from './queries.ts';

const SELECTION_CAPTIONS = {
  all: 'Everything that fell due, latest first',
  overdue: 'Past the due date and not done',
  slipped: 'Done late, skipped or still overdue',
};

/** The items behind a compliance figure or a schedule's history. */
export function OccurrenceListScreen(): ReactElement {
  const parameters = useLocalSearchParams<{ title?: string }>();
  const query = pmOccurrenceQuerySchema.safeParse(parameters).data;
  const occurrences = usePmOccurrences(query ?? {});
  const header = (
    <Column gap="xxs">
      <Text variant="title" role="heading">
        {parameters.title ?? 'All schedules'}
      </Text>
      <Text color="textSecondary">{SELECTION_CAPTIONS[query?.outcome ?? 'all']}</Text>
    </Column>
  );
  return (
    <Screen title="Maintenance history">
      <RecordList
        state={occurrences}
        header={header}
        getSectionTitle={({ dueDate }) => toAirportTime(dueDate, 'utc').toFormat('LLLL yyyy')}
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
