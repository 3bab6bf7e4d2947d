import { compact } from 'es-toolkit/array';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../../ui/Card.tsx';
import { ModalScreen } from '../../ui/ModalScreen.tsx';
import { AirfieldMap } from '../map/AirfieldMap.tsx';
import { MapThumbnail } from '../map/MapThumbnail.tsx';
import type { MapOverlays } from '../map/overlays.ts';
import { useAssetLookup } from './catalog.ts';

interface SurfaceMapProps extends MapOverlays {
  title: string;
  assetIds: string[];
}

/** A card with a small map that frames the assets of `assetIds`. A tap enlarges it. */
export function SurfaceMap({ title, assetIds, ...overlays }: SurfaceMapProps): ReactElement | null {
  const { bottom } = useSafeAreaInsets();
  const [isEnlarged, setIsEnlarged] = useState(false);
  const focus = compact(assetIds.map(useAssetLookup())).map((asset) => asset.geometry);
  if (focus.length === 0) return null;

  return (
    <>
      <Card>
        <MapThumbnail
          {...overlays}
          focus={focus}
          actionLabel="Enlarge map"
          actionIcon={Maximize2}
          onPress={() => setIsEnlarged(true)}
        />
      </Card>
      {isEnlarged && (
        <ModalScreen title={title} onClose={() => setIsEnlarged(false)}>
          <AirfieldMap {...overlays} focus={focus} bottomInset={bottom} />
        </ModalScreen>
      )}
    </>
  );
}
