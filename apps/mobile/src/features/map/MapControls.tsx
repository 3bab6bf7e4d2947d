import type { Bounds } from '@airfield/domain/geometry/bounds';
import type { Position } from '@airfield/domain/geometry/schemas';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Maximize from 'lucide-react-native/icons/maximize';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LocationFailure } from '../../platform/mapServices.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { SPACING, TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { MapButton } from './MapButton.tsx';
import { LOCATION_FAILURE_TITLES, useCurrentLocation } from './useCurrentLocation.ts';
import type { MapFrame } from './viewport.ts';

interface MapControlsProps {
  topInset: number;
  /** Tells the user what to do when there is no location. */
  fallbackHint?: string;
  onShowAirfield: () => void;
  onLocate: (position: Position) => void;
}

/** Returns the screen area of the buttons at the top right, as left, top, right and bottom. */
export function getButtonBox({ width, topInset }: MapFrame, buttonCount: number): Bounds {
  return [
    width - SPACING.lg - TOUCH_TARGET_SIZE,
    topInset,
    width,
    topInset + buttonCount * (TOUCH_TARGET_SIZE + SPACING.sm),
  ];
}

export function MapControls({
  topInset,
  fallbackHint = 'Check your phone’s Settings.',
  onShowAirfield,
  onLocate,
}: MapControlsProps): ReactElement {
  const [failure, setFailure] = useState<LocationFailure | null>(null);
  const { isLocating, requestLocation } = useCurrentLocation(onLocate, setFailure);

  function locateUser(): void {
    setFailure(null);
    requestLocation();
  }

  return (
    <Row align="flex-start" justify="flex-end" style={[styles.controls, { top: topInset + SPACING.sm }]}>
      {failure && (
        <Column fill>
          <Banner
            icon={LocateOff}
            tone="warning"
            title={LOCATION_FAILURE_TITLES[failure]}
            message={fallbackHint}
            action={<TextButton label="OK" onPress={() => setFailure(null)} />}
          />
        </Column>
      )}
      <Column gap="sm">
        <MapButton icon={Maximize} label="Full view" onPress={onShowAirfield} />
        <MapButton
          icon={LocateFixed}
          label="Current location"
          color="primary"
          isBusy={isLocating}
          onPress={locateUser}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'box-none' },
});
