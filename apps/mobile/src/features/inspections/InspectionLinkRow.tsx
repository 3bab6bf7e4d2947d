import { capitalizeText, joinDetails } from '@airfield/domain/text/format';
import { formatDay } from '@airfield/domain/time/format';
import { router } from 'expo-router';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import type { ReactElement } from 'react';
import { useAirportClock } from '../../sync/airportContext.ts';
import { useRecord } from '../../sync/useRecord.ts';
import { IconTile } from '../../ui/IconTile.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { inspectionCollection } from './queries.ts';

export function InspectionLinkRow({
  inspectionId,
  detail,
}: {
  inspectionId: string;
  detail?: string | null;
}): ReactElement {
  const clock = useAirportClock();
  const { data: inspection } = useRecord(inspectionCollection, inspectionId);
  return (
    <ListRow
      title={inspection?.name ?? 'Inspection'}
      subtitle={joinDetails(inspection && capitalizeText(formatDay(inspection.dueAt, clock)), detail)}
      leading={<IconTile icon={ClipboardCheck} />}
      onPress={() => router.push(`/inspections/${inspectionId}`)}
    />
  );
}
