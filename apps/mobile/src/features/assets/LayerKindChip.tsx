import { getLayerKind, type LayerKind } from '@airfield/domain/assets/layers';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import type { LayerVisibility } from './useLayerVisibility.ts';

interface LayerKindChipProps {
  kind: LayerKind;
  label: string;
  visibility: LayerVisibility;
}

/** Shows or hides all layers of `kind`. It renders nothing if the airport has none. */
export function LayerKindChip({ kind, label, visibility }: LayerKindChipProps): ReactElement | null {
  const { optionalLayers, shownLayerNames, setLayersShown } = visibility;
  const layerNames = optionalLayers.map((layer) => layer.name).filter((name) => getLayerKind(name) === kind);
  const isShown = layerNames.some((name) => shownLayerNames.includes(name));
  if (layerNames.length === 0) return null;

  return (
    <Chip
      role="checkbox"
      label={label}
      isSelected={isShown}
      onPress={() => setLayersShown(layerNames, !isShown)}
    />
  );
}
