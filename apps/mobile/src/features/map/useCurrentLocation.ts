import type { Position } from '@airfield/domain/geometry/schemas';
import { useEffect, useEffectEvent, useState } from 'react';
import type { LocationFailure } from '../../platform/mapServices.ts';
import { useServices } from '../../platform/services.ts';

export const LOCATION_FAILURE_TITLES: Record<LocationFailure, string> = {
  denied: 'Location access is off',
  unavailable: 'Your location was not found',
};

/** A fix can take many seconds, so it goes to the latest callbacks, and is dropped after an unmount. */
export function useCurrentLocation(
  onLocate: (position: Position) => void,
  onFailure: (failure: LocationFailure) => void,
): { isLocating: boolean; requestLocation: () => void } {
  const { getCurrentPosition } = useServices();
  const [isLocating, setIsLocating] = useState(false);

  const handleResult = useEffectEvent((result: Position | LocationFailure) => {
    setIsLocating(false);
    if (typeof result === 'string') onFailure(result);
    else onLocate(result);
  });

  useEffect(() => {
    if (!isLocating) return;
    let isCancelled = false;
    void getCurrentPosition().then((result) => !isCancelled && handleResult(result));
    return () => {
      isCancelled = true;
    };
  }, [isLocating, getCurrentPosition]);

  return { isLocating, requestLocation: () => setIsLocating(true) };
}
