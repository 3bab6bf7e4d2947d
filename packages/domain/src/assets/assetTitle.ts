import type { AssetFields } from './schemas.ts';

/** Returns the designator in the `runway` attribute. OpenStreetMap also uses that tag for words such as "displaced_threshold". */
export function getAssetRunway({ attributes: { runway } }: Pick<AssetFields, 'attributes'>): string | null {
  return typeof runway === 'string' && /^\d/.test(runway) ? runway : null;
}

/** Light numbers repeat on each runway, so a title adds it: "Edge light R-014 (13L-31R)". */
export function formatAssetTitle(asset: Pick<AssetFields, 'name' | 'attributes'>): string {
  const runway = getAssetRunway(asset);
  return runway ? `${asset.name} (${runway})` : asset.name;
}
