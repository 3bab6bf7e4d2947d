import type { Position } from '@airfield/domain/geometry/schemas';
import { Camera } from 'expo-camera';
import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { printAsync } from 'expo-print';
import type { LocationFailure, MapServices, PrintJob } from '../mapServices.ts';
import { DeviceMapView } from './DeviceMapView.tsx';
import { DeviceScannerView } from './DeviceScannerView.tsx';
import { openTilePack } from './openTilePack.ts';

async function getCurrentPosition(): Promise<Position | LocationFailure> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return 'denied';
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Highest });
    return [coords.longitude, coords.latitude];
  } catch {
    return 'unavailable';
  }
}

async function printHtml(job: PrintJob): Promise<void> {
  try {
    await printAsync({ ...job, margins: { top: 0, right: 0, bottom: 0, left: 0 } });
  } catch (error) {
    // iOS rejects with this code when the user closes the print dialog.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}

export function createMapServices(): MapServices {
  return {
    MapView: DeviceMapView,
    openTilePack,
    getCurrentPosition,
    requestScannerAccess: async () => (await Camera.requestCameraPermissionsAsync()).granted,
    ScannerView: DeviceScannerView,
    printHtml,
  };
}
