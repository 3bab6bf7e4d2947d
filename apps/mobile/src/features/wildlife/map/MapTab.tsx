import type { Shape } from '@airfield/domain/geometry/sketch';
import { MAX_PAGE_SIZE } from '@airfield/domain/records/pagination';
import { formatCount } from '@airfield/domain/text/format';
import type { WildlifeEvent } from '@airfield/domain/wildlife/schemas';
import { sumBy } from 'es-toolkit/math';
import Flame from 'lucide-react-native/icons/flame';
import { useMemo, useState, type ReactElement } from 'react';
import { useIsReadOnly } from '../../../sync/accountContext.ts';
import { useAirport } from '../../../sync/airportContext.ts';
import { Chip, ChipBar } from '../../../ui/Chip.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import type { LoadState } from '../../../ui/loadState.ts';
import { Text } from '../../../ui/Text.tsx';
import { TextButton } from '../../../ui/TextButton.tsx';
import { SPACING, TOUCH_TARGET_SIZE, useColors } from '../../../ui/theme.ts';
import { useStableArray } from '../../../ui/useStableArray.ts';
import { AirfieldMap } from '../../map/AirfieldMap.tsx';
import { ShapeEditor } from '../../map/ShapeEditor.tsx';
import { EventRow } from '../EventRow.tsx';
import { useEventFilters } from '../filters.tsx';
import { useWildlifeMutations } from '../mutations.ts';
import { openNewEvent } from '../navigation.ts';
import { useWildlifeEvents } from '../queries.ts';
import { buildEventOverlays } from './buildEventOverlays.ts';
import { useHeatPoints } from './useHeatPoints.ts';

function MapStatus({ state, eventCount }: { state: LoadState<unknown>; eventCount: number }): ReactElement {
  const { status, nextPage, refetch } = state;
  if (status === 'loading') return <Text variant="caption">Loading…</Text>;
  if (status === 'offline') return <Text variant="caption">Not available offline</Text>;
  if (status !== 'ready') return <TextButton label="Did not load. Retry" onPress={() => void refetch()} />;
  if (nextPage) return <TextButton label={`Latest ${eventCount}. Show more`} onPress={nextPage.load} />;
  return (
    <Text variant="caption">
      {eventCount > 0 ? formatCount(eventCount, 'report') : 'None with a location'}
    </Text>
  );
}

/** Edits the shape of `event`, or else draws one and starts a sighting with it. */
function ShapeButton({ event }: { event: WildlifeEvent | undefined }): ReactElement {
  const { editEvent } = useWildlifeMutations();
  // Holds the event as it was when editing began, so that a colleague's change is detected as a conflict.
  const [editor, setEditor] = useState<{ baseEvent: WildlifeEvent | undefined } | null>(null);
  const label = event ? 'Edit on map' : 'Draw path or zone';

  function saveShape(shape: Shape): void {
    if (editor?.baseEvent) editEvent(editor.baseEvent, { geometry: shape });
    else openNewEvent('sighting', { geometry: shape });
    setEditor(null);
  }

  return (
    <>
      <TextButton label={label} onPress={() => setEditor({ baseEvent: event })} />
      {editor && (
        <ShapeEditor
          title={label}
          types={['LineString', 'Polygon', 'Point']}
          initialGeometry={editor.baseEvent?.geometry ?? null}
          onSave={saveShape}
          onClose={() => setEditor(null)}
        />
      )}
    </>
  );
}

export function MapTab(): ReactElement {
  const colors = useColors();
  const { timezone } = useAirport();
  const isReadOnly = useIsReadOnly();
  const { filters, filterChips } = useEventFilters(30);
  const [isHeatMap, setIsHeatMap] = useState(false);
  const [selectedId, setSelectedId] = useState<string | null>(null);

  const heat = useHeatPoints(filters, isHeatMap);
  const eventsState = useWildlifeEvents(filters, MAX_PAGE_SIZE);
  const events = useStableArray(isHeatMap ? [] : (eventsState.data ?? []));
  const { markers, shapes } = useMemo(
    () => buildEventOverlays(events, timezone, setSelectedId),
    [events, timezone],
  );
  const selectedEvent = events.find((event) => event.id === selectedId);

  return (
    <>
      <ChipBar>
        <Chip
          role="checkbox"
          label="Heat map"
          icon={Flame}
          isSelected={isHeatMap}
          onPress={() => setIsHeatMap(!isHeatMap)}
        />
        {filterChips}
      </ChipBar>
      <AirfieldMap
        markers={markers.map((marker) => ({ ...marker, isSelected: marker.id === selectedId }))}
        shapes={shapes}
        heatPoints={isHeatMap ? heat.data : undefined}
        onPress={() => setSelectedId(null)}
      />
      <Column style={{ backgroundColor: colors.surface }}>
        {selectedEvent && <EventRow event={selectedEvent} showsDay />}
        <Row justify="space-between" style={{ minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.lg }}>
          {isHeatMap ? (
            <MapStatus state={heat} eventCount={sumBy(heat.data ?? [], (point) => point.reportCount)} />
          ) : (
            <MapStatus state={eventsState} eventCount={markers.length} />
          )}
          {!isReadOnly && <ShapeButton event={selectedEvent} />}
        </Row>
      </Column>
    </>
  );
}
