import type { Position } from '@airfield/domain/geometry/schemas';
import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Pressable, TextInput, View } from 'react-native';
import type {
  LocationFailure,
  MapServices,
  MapViewProps,
  PrintJob,
  ScannerViewProps,
} from '../src/platform/mapServices.ts';
import type { TestNetwork } from './testNetwork.ts';

/** About half a meter for each point of the screen. */
const TAP_ZOOM = 17;

export interface TestMap {
  services: MapServices;
  /** What the location service answers. */
  location: Position | LocationFailure | Promise<Position>;
  isCameraAllowed: boolean;
  printJobs: PrintJob[];
}

function TestMapView({ annotations, ...props }: MapViewProps): ReactElement {
  return (
    <View testID="map" {...props}>
      {annotations.map(({ id, content, onPress }) => (
        <Pressable key={id} accessible={false} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

function TestScannerView({ onScan }: ScannerViewProps): ReactElement {
  return <TextInput aria-label="Scanner" onChangeText={onScan} />;
}

/** Zooms the topmost map in on `position` and taps it. */
export async function tapMap(position: Position): Promise<void> {
  const maps = await screen.findAllByTestId('map');
  const map = maps.at(-1) as (typeof maps)[number];
  await fireEvent(map, 'cameraChange', { center: position, zoom: TAP_ZOOM });
  await fireEvent(map, 'press', position);
}

export async function scanCode(text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText('Scanner'), text);
}

export function createTestMap(network: TestNetwork): TestMap {
  const testMap: TestMap = {
    location: 'unavailable',
    isCameraAllowed: true,
    printJobs: [],
    services: {
      MapView: TestMapView,
      async openTilePack({ checksum, url, getAccessToken }) {
        const response = await network.services.fetch(url, {
          headers: { authorization: `Bearer ${await getAccessToken()}` },
        });
        await response.arrayBuffer();
        return `mbtiles:///${checksum}.mbtiles`;
      },
      getCurrentPosition: () => Promise.resolve(testMap.location),
      requestScannerAccess: () => Promise.resolve(testMap.isCameraAllowed),
      ScannerView: TestScannerView,
      printHtml(job) {
        testMap.printJobs.push(job);
        return Promise.resolve();
      },
    },
  };
  return testMap;
}
