import type { Geometry } from '@airfield/domain/geometry/schemas';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ModalScreen } from '../../ui/ModalScreen.tsx';
import { AirfieldMap } from './AirfieldMap.tsx';
import { MapThumbnail } from './MapThumbnail.tsx';
import type { MapOverlays } from './overlays.ts';

export interface EnlargeableMapProps extends MapOverlays {
  /** The enlarged map's title. */
  title: string;
  /** Defaults to the whole airfield. */
  focus?: Geometry[];
  height?: number;
  isInCard?: boolean;
}

/** A small map that a tap opens on a screen of its own. */
export function EnlargeableMap({ title, height, isInCard, ...mapProps }: EnlargeableMapProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [isEnlarged, setIsEnlarged] = useState(false);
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
