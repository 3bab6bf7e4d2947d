import { compact } from 'es-toolkit/array';
import type { ReactElement } from 'react';
import { EnlargeableMap, type EnlargeableMapProps } from '../map/EnlargeableMap.tsx';
import { useAssetLookup } from './catalog.ts';

interface SurfaceMapProps extends Omit<EnlargeableMapProps, 'focus'> {
  assetIds: string[];
}

/** A small map that frames the assets of `assetIds`. It renders nothing without any. */
export function SurfaceMap({ assetIds, ...mapProps }: SurfaceMapProps): ReactElement | null {
  const focus = compact(assetIds.map(useAssetLookup())).map((asset) => asset.geometry);
  return focus.length > 0 ? <EnlargeableMap {...mapProps} focus={focus} /> : null;
}
