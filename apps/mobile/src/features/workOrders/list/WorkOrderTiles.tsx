import { matchesWorkOrderFilters } from '@airfield/domain/workOrders/filters';
import { ACTIVE_WORK_ORDER_STATUSES, type WorkOrderStatus } from '@airfield/domain/workOrders/schemas';
import type { ReactElement } from 'react';
import { useAirportClock } from '../../../sync/airportContext.ts';
import { useActiveRecords } from '../../../sync/useActiveRecords.ts';
import { Row } from '../../../ui/layout.tsx';
import { StatTile } from '../../../ui/StatTile.tsx';
import { workOrderCollection } from '../queries.ts';
import type { ListFilters } from './listFilters.ts';

const TILES = [
  { label: 'Overdue', accent: 'danger', name: 'overdue', value: true },
  { label: 'Urgent', accent: undefined, name: 'priority', value: 'urgent' },
  { label: 'Need parts', accent: undefined, name: 'needsParts', value: true },
] as const;

interface WorkOrderTilesProps {
  filters: ListFilters;
  /** `matchingStatuses` are the tabs that hold a selected tile's work orders. */
  onChange: (filters: ListFilters, matchingStatuses: WorkOrderStatus[]) => void;
}

/** Counts across the active tabs. Selecting a tile replaces the filters, so the list shows what it counts. */
export function WorkOrderTiles({ filters, onChange }: WorkOrderTilesProps): ReactElement {
  const { now } = useAirportClock();
  const { data: workOrders } = useActiveRecords(workOrderCollection);
  return (
    <Row align="stretch">
      {TILES.map(({ label, accent, name, value }) => {
        const tileFilters = { status: ACTIVE_WORK_ORDER_STATUSES, [name]: value };
        const matches = workOrders?.filter((workOrder) =>
          matchesWorkOrderFilters(workOrder, tileFilters, now),
        );
        const isSelected = filters[name] === value;

        function toggleTile(): void {
          if (isSelected) return onChange({ ...filters, [name]: undefined }, []);
          const statuses = ACTIVE_WORK_ORDER_STATUSES.filter((status) =>
            matches?.some((match) => match.status === status),
          );
          onChange({ [name]: value }, statuses);
        }
        return (
          <StatTile
            key={name}
            label={label}
            accent={accent}
            value={matches?.length}
            isSelected={isSelected}
            onPress={toggleTile}
          />
        );
      })}
    </Row>
  );
}
