import { getInspectionRetentionEndDate, isRunning } from '@airfield/domain/inspections/rules';
import type { Inspection } from '@airfield/domain/inspections/schemas';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactElement } from 'react';
import { useAirport } from '../../sync/airportContext.ts';
import { OverflowMenu } from '../../ui/OverflowMenu.tsx';
import { useDeleteMenuItem } from '../records/useDeleteMenuItem.tsx';
import { inspectionCollection } from './queries.ts';

export function InspectionMenu({ inspection }: { inspection: Inspection }): ReactElement {
  const { id, name, status, scheduleId } = inspection;
  const retentionEndDate = getInspectionRetentionEndDate(inspection, useAirport().timezone);
  const deleteItem = useDeleteMenuItem(inspectionCollection, inspection, retentionEndDate);
  return (
    <OverflowMenu
      title={name}
      items={[
        (isRunning(inspection) || status === 'submitted') && {
          label: 'Report a discrepancy',
          icon: Flag,
          onPress: () => router.push(`/discrepancies/new?inspectionId=${id}`),
        },
        scheduleId !== null && {
          label: 'View schedule',
          icon: CalendarClock,
          onPress: () => router.push(`/schedules/${scheduleId}`),
        },
        deleteItem,
      ]}
    />
  );
}
