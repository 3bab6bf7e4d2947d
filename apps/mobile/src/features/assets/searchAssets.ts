import type { AssetStatus, AssetSummary } from '@airfield/domain/assets/schemas';
import { memoizeByIdentity } from '@airfield/domain/geometry/memoizeByIdentity';
import { listSearchTerms, toSearchText } from '@airfield/domain/text/search';
import { partition } from 'es-toolkit/array';
import type { CatalogLayer } from './catalog.ts';

export interface AssetFilters {
  search: string;
  layerName?: string | null;
  status?: AssetStatus | null;
}

const listSearchTexts = memoizeByIdentity((assets: AssetSummary[]) =>
  assets.map(({ name, layer, attributes }) =>
    toSearchText([name, layer, ...Object.values(attributes)].join(' ')),
  ),
);

/** Keeps the parts of `word` adjacent. Otherwise the "r" of "r-014" would match "runway". */
function toSearchTerm(word: string): string {
  return listSearchTerms(word).join(' ').replace(/ +/g, ' ');
}

/** Matches each word of `search` against name, layer and attribute values. Names that contain it come first. */
export function searchAssets(
  layers: CatalogLayer[],
  { search, layerName, status }: AssetFilters,
): AssetSummary[] {
  const phrase = search.trim().toLowerCase();
  const terms = phrase.split(/\s+/).map(toSearchTerm);
  const matches = layers
    .filter((layer) => !layerName || layer.name === layerName)
    .flatMap(({ assets }) => {
      if (!phrase) return assets;
      const searchTexts = listSearchTexts(assets);
      return assets.filter((_asset, index) => terms.every((term) => searchTexts[index]?.includes(term)));
    })
    .filter((asset) => !status || asset.status === status);

  const isListedFirst = (asset: AssetSummary): boolean =>
    phrase ? asset.name.toLowerCase().includes(phrase) : asset.status !== 'in_service';
  return partition(matches, isListedFirst).flat();
}
