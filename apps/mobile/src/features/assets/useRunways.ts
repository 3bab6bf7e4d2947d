import { getLayerNames } from '@airfield/domain/assets/layers';
import { uniq } from 'es-toolkit/array';
import { useLayerAssets } from './catalog.ts';

/** Returns the airport's runways in name order. Assets that share a name are parts of one runway. */
export function useRunways(): { name: string; assetIds: string[] }[] {
  const parts = useLayerAssets(getLayerNames(['runway']));
  return uniq(parts.map((part) => part.name))
    .sort()
    .map((name) => ({ name, assetIds: parts.filter((part) => part.name === name).map((part) => part.id) }));
}
