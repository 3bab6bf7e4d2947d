import { getLayerKind, isBaseLayer } from '@airfield/domain/assets/layers';
import { useAirport } from '../../sync/airportContext.ts';
import { usePreference } from '../../sync/usePreference.ts';
import { useAssetLayers, type CatalogLayer } from './catalog.ts';

export interface LayerVisibility {
  /** The layers that the user can show and hide. */
  optionalLayers: CatalogLayer[];
  shownLayerNames: string[];
  setLayersShown: (layerNames: string[], isShown: boolean) => void;
}

/** The Map tab's choice of layers, which is kept on the phone. Lights are shown until the user hides them. */
export function useLayerVisibility(): LayerVisibility {
  const [entries, setEntries] = usePreference<[layerName: string, isShown: boolean][]>(
    `mapLayers|${useAirport().id}`,
    [],
  );
  const choices = new Map(entries);
  const optionalLayers = useAssetLayers().filter((layer) => !isBaseLayer(layer.name));

  return {
    optionalLayers,
    shownLayerNames: optionalLayers
      .map((layer) => layer.name)
      .filter((name) => choices.get(name) ?? getLayerKind(name) === 'light'),
    setLayersShown(layerNames, isShown) {
      const newChoices = new Map([...choices, ...layerNames.map((name) => [name, isShown] as const)]);
      setEntries([...newChoices]);
    },
  };
}
