import { formatCount } from '@airfield/domain/text/format';
import type { ReactElement } from 'react';
import { SelectChip } from '../../ui/SelectChip.tsx';
import { useAssetLayers } from './catalog.ts';

interface LayerChipProps {
  value: string | null;
  onChange: (layerName: string | null) => void;
}

export function LayerChip(props: LayerChipProps): ReactElement {
  const layerOptions = useAssetLayers().map(({ name, assets }) => ({
    value: name,
    label: name,
    description: formatCount(assets.length, 'asset'),
  }));
  return (
    <SelectChip title="Layer" options={[{ value: null, label: 'All layers' }, ...layerOptions]} {...props} />
  );
}
