import type { Bounds } from '@airfield/domain/geometry/bounds';
import type { Position } from '@airfield/domain/geometry/schemas';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import Maximize from 'lucide-react-native/icons/maximize';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LocationFailure } from '../../platform/mapServices.ts';
import { useServices } from '../../platform/services.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { SPACING, TOUCH_TARGET_SIZE } from '../../ui/theme.ts';
import { MapButton } from './MapButton.tsx';
import type { MapFrame } from './viewport.ts';

export const LOCATION_FAILURE_TITLES: Record<LocationFailure, string> = {
  denied: 'Location access is off',
  unavailable: 'Your location was not found',
};

interface MapControlsProps {
  topInset: number;
  /** Tells the user what to do when there is no location. */
  fallbackHint?: string;
  onShowAirfield: () => void;
  onLocate: (position: Position) => void;
}

/** Returns the screen area of the buttons, as left, top, right and bottom. */
export function getControlsBox({ width, topInset }: MapFrame): Bounds {
  return [
    width - SPACING.lg - TOUCH_TARGET_SIZE,
    topInset,
    width,
    topInset + 2 * (TOUCH_TARGET_SIZE + SPACING.sm),
  ];
}

export function MapControls({
  topInset,
  fallbackHint = 'Check Location in your phone’s Settings.',
  onShowAirfield,
  onLocate,
}: MapControlsProps): ReactElement {
  const { getCurrentPosition } = useServices();
  const [status, setStatus] = useState<'idle' | 'locating' | LocationFailure>('idle');

  async function locateUser(): Promise<void> {
    setStatus('locating');
    const result = await getCurrentPosition();
    if (typeof result === 'string') return setStatus(result);
    setStatus('idle');
    onLocate(result);
  }

  return (
    <Row align="flex-start" justify="flex-end" style={[styles.controls, { top: topInset + SPACING.sm }]}>
      {(status === 'denied' || status === 'unavailable') && (
        <Column fill>
          <Banner
            icon={LocateOff}
            tone="warning"
            title={LOCATION_FAILURE_TITLES[status]}
            message={fallbackHint}
            action={<TextButton label="OK" onPress={() => setStatus('idle')} />}
          />
        </Column>
      )}
      <Column gap="sm">
        <MapButton icon={Maximize} label="Full view" onPress={onShowAirfield} />
        <MapButton
          icon={LocateFixed}
          label="Current location"
          color="primary"
          isBusy={status === 'locating'}
          onPress={() => void locateUser()}
        />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', left: SPACING.lg, right: SPACING.lg, pointerEvents: 'box-none' },
});
