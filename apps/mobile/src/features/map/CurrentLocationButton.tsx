import type { Position } from '@airfield/domain/geometry/schemas';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';
import type { LocationFailure } from '../../platform/mapServices.ts';
import { Button } from '../../ui/Button.tsx';
import { Column } from '../../ui/layout.tsx';
import { showToast } from '../../ui/toast.ts';
import { LOCATION_FAILURE_TITLES, useCurrentLocation } from './useCurrentLocation.ts';

function showFailureToast(failure: LocationFailure): void {
  showToast({
    tone: 'warning',
    title: LOCATION_FAILURE_TITLES[failure],
    body: 'Place the pin on the map instead.',
  });
}

export function CurrentLocationButton({
  onLocate,
}: {
  onLocate: (position: Position) => void;
}): ReactElement {
  const { isLocating, requestLocation } = useCurrentLocation(onLocate, showFailureToast);
  return (
    <Column>
      <Button
        label="Here"
        accessibilityLabel="Use my location"
        icon={LocateFixed}
        variant="tinted"
        isBusy={isLocating}
        onPress={requestLocation}
      />
    </Column>
  );
}
