import type { Geometry } from '@airfield/domain/geometry/schemas';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconComponent } from '../../ui/Icon.tsx';
import { ModalScreen } from '../../ui/ModalScreen.tsx';
import type { Tone } from '../../ui/theme.ts';
import { AirfieldMap } from './AirfieldMap.tsx';
import { buildGeometryOverlays } from './buildGeometryOverlays.ts';
import { MapThumbnail } from './MapThumbnail.tsx';
import type { MapOverlays } from './overlays.ts';

interface RecordMapProps extends MapOverlays {
  geometry: Geometry;
  /** The enlarged map's title. */
  title?: string;
  /** The marker's icon, for a point. */
  icon?: IconComponent;
  tone?: Tone;
  height?: number;
  isInCard?: boolean;
}

/** The small map at the head of a located record. A tap enlarges it. */
export function RecordMap({
  geometry,
  title = 'Location',
  icon,
  tone,
  height,
  isInCard,
  markers = [],
  shapes = [],
  ...overlays
}: RecordMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const subject = buildGeometryOverlays(geometry, { label: title, icon, tone });
  const mapProps = {
    ...overlays,
    focus: [geometry],
    markers: [...subject.markers, ...markers],
    shapes: [...shapes, ...subject.shapes],
  };
  return (
    <>
      <MapThumbnail
        {...mapProps}
        height={height}
        isInCard={isInCard}
        actionLabel="Enlarge map"
        actionIcon={Maximize2}
        onPress={() => setIsEnlarged(true)}
      />
      {isEnlarged && (
        <ModalScreen title={title} onClose={() => setIsEnlarged(false)}>
          <AirfieldMap {...mapProps} bottomInset={insets.bottom} />
        </ModalScreen>
      )}
    </>
  );
}
