import { toPoint } from '@airfield/domain/geometry/positions';
import type { WorkOrder } from '@airfield/domain/workOrders/schemas';
import Wrench from 'lucide-react-native/icons/wrench';
import { useMemo, type ReactElement } from 'react';
import { RecordMap } from '../map/RecordMap.tsx';
import { useTerminalMaps } from '../terminalMaps/queries.ts';
import { TerminalMapPreview } from '../terminalMaps/TerminalMapPreview.tsx';
import { WORK_ORDER_STATUS_TONES } from './WorkOrderStatusBadge.tsx';

const MAP_HEIGHT = 120;

export function WorkOrderLocation({ workOrder }: { workOrder: WorkOrder }): ReactElement | null {
  const { mapPoint, terminalPin, status } = workOrder;
  const terminalMap = useTerminalMaps().data?.find(({ id }) => id === terminalPin?.terminalMapId);
  const geometry = useMemo(() => mapPoint && toPoint(mapPoint), [mapPoint]);

  if (terminalMap && terminalPin) return <TerminalMapPreview terminalMap={terminalMap} point={terminalPin} />;
  return (
    geometry && (
      <RecordMap
        geometry={geometry}
        icon={Wrench}
        tone={WORK_ORDER_STATUS_TONES[status]}
        height={MAP_HEIGHT}
      />
    )
  );
}
