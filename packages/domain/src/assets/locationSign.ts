export interface LocationSign {
  kind: 'runway' | 'taxiway' | 'area';
  text: string;
}

/** Converts a location name to the legend that an airfield sign would carry. */
export function getLocationSign(locationName: string): LocationSign {
  const [, noun, designator] = /^(Runway|Taxiway|Taxilane) (.+)$/.exec(locationName) ?? [];
  if (!designator) return { kind: 'area', text: locationName.toUpperCase() };
  return noun === 'Runway'
    ? { kind: 'runway', text: designator }
    : { kind: 'taxiway', text: `TWY ${designator}` };
}

/** Returns "13L-31R" for "Runway 13L-31R", and an empty string for a surface called only "Taxiway". */
export function getDesignator(surfaceName: string): string {
  return surfaceName.replace(/^(Runway|Taxiway|Taxilane) ?/, '');
}
