import type { PlanPoint, TerminalMap } from '@airfield/domain/terminalMaps/schemas';
import Building from 'lucide-react-native/icons/building';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/EmptyState.tsx';
import { Column } from '../../ui/layout.tsx';
import { LoadFallback } from '../../ui/LoadFallback.tsx';
import { useImageUri } from '../media/queries.ts';
import { useFloorPlan } from './queries.ts';
import { ZoomableFloorPlan } from './ZoomableFloorPlan.tsx';

interface PinProps {
  point: PlanPoint | null;
  onTap?: (point: PlanPoint) => void;
}

/** Shows the thumbnail until the full plan has loaded, and in its place offline. */
function LoadedFloorPlan({ mediaId, ...pinProps }: PinProps & { mediaId: string }): ReactElement {
  const thumbnail = useImageUri(mediaId, 'thumbnail');
  const fullImage = useImageUri(mediaId, 'full');
  const uri = fullImage.source ?? thumbnail.source;
  if (uri) return <ZoomableFloorPlan uri={uri} {...pinProps} />;
  return (
    <LoadFallback
      state={{ status: fullImage.hasFailed ? 'offline' : 'loading', refetch: async () => fullImage.reload() }}
    />
  );
}

export function FloorPlanView({
  terminalMap,
  ...pinProps
}: PinProps & { terminalMap: TerminalMap }): ReactElement {
  const plan = useFloorPlan(terminalMap);
  return (
    <Column fill>
      {plan ? (
        <LoadedFloorPlan key={plan.id} mediaId={plan.id} {...pinProps} />
      ) : (
        <EmptyState
          icon={Building}
          title="No floor plan yet"
          message="It appears here once a manager has uploaded it."
        />
      )}
    </Column>
  );
}
