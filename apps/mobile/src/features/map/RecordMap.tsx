import type { Geometry } from '@airfield/domain/geometry/schemas';
import type { ReactElement } from 'react';
import type { IconComponent } from '../../ui/Icon.tsx';
import type { Tone } from '../../ui/theme.ts';
import { buildGeometryOverlays } from './buildGeometryOverlays.ts';
import { EnlargeableMap, type EnlargeableMapProps } from './EnlargeableMap.tsx';

interface RecordMapProps extends Partial<Omit<EnlargeableMapProps, 'focus'>> {
  geometry: Geometry;
  /** The marker's icon, for a point. */
  icon?: IconComponent;
  tone?: Tone;
}

/** The small map at the head of a located record. */
export function RecordMap({
  geometry,
  title = 'Location',
  icon,
  tone,
  markers = [],
  shapes = [],
  ...mapProps
}: RecordMapProps): ReactElement {
  const subject = buildGeometryOverlays(geometry, { label: title, icon, tone });
  return (
    <EnlargeableMap
      {...mapProps}
      title={title}
      focus={[geometry]}
      markers={[...subject.markers, ...markers]}
      shapes={[...shapes, ...subject.shapes]}
    />
  );
}
