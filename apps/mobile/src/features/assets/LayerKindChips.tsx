import { getLayerKind, type LayerKind } from '@airfield/domain/assets/layers';
import type { ReactElement } from 'react';
import { Chip } from '../../ui/Chip.tsx';
import type { LayerVisibility } from './useLayerVisibility.ts';

const KIND_LABELS: Partial<Record<LayerKind, string>> = {
  light: 'Lights',
  sign: 'Signs',
  stand: 'Stands',
  other: 'Equipment',
};

/** A chip for each kind of layer that the airport has. It shows or hides all layers of that kind. */
export function LayerKindChips({
  optionalLayers,
  shownLayerNames,
  setLayersShown,
}: LayerVisibility): ReactElement[] {
  return Object.entries(KIND_LABELS).flatMap(([kind, label]) => {
    const layerNames = optionalLayers
      .map((layer) => layer.name)
      .filter((name) => getLayerKind(name) === kind);
    const isShown = layerNames.some((name) => shownLayerNames.includes(name));
    if (layerNames.length === 0) return [];
    return (
      <Chip
        key={kind}
        role="checkbox"
        label={label}
        isSelected={isShown}
        onPress={() => setLayersShown(layerNames, !isShown)}
      />
    );
  });
}
