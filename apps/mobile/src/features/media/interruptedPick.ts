import type { MediaFile } from '@airfield/domain/media/schemas';
import { formatCount } from '@airfield/domain/text/format';
import { differenceBy } from 'es-toolkit/array';
import { router, useLocalSearchParams, useSegments, type UnknownOutputParams } from 'expo-router';
import { useEffect } from 'react';
import { useServices, type Services } from '../../platform/services.ts';
import { readStoredValue, writeStoredValue, type KeyValueStorage } from '../../platform/storage.ts';
import { useAccount } from '../../sync/accountContext.ts';
import { showToast } from '../../ui/toast.ts';
import { storeFilesWithinLimits } from './pickFiles.ts';

// Android can kill the app while the camera or the library is in front of it. The result then arrives at the
// next start, when the screen that asked for it is gone.

const OPEN_PICK_KEY = 'openPick';
const RECOVERED_FILES_KEY = 'recoveredFiles';

interface OpenPick {
  route: { pathname: string; params: UnknownOutputParams };
  /** Picked earlier in the same sheet, and not attached yet. */
  earlierFiles: MediaFile[];
}

/** Returns a function that stores the current route and `earlierFiles` for as long as `pick` runs. */
export function useRecoverablePick(): <Result>(
  pick: () => Promise<Result>,
  earlierFiles: MediaFile[],
) => Promise<Result> {
  const { durableStorage } = useAccount();
  const route = { pathname: `/${useSegments().join('/')}`, params: useLocalSearchParams() };
  return (pick, earlierFiles) => {
    writeStoredValue(durableStorage, OPEN_PICK_KEY, { route, earlierFiles } satisfies OpenPick);
    return pick().finally(() => durableStorage.removeItem(OPEN_PICK_KEY));
  };
}

/** Every picker offers these files until one takes them. */
export function readRecoveredFiles(storage: KeyValueStorage): MediaFile[] {
  return readStoredValue<MediaFile[]>(storage, RECOVERED_FILES_KEY) ?? [];
}

function addRecoveredFiles(storage: KeyValueStorage, files: MediaFile[]): void {
  writeStoredValue(storage, RECOVERED_FILES_KEY, [...readRecoveredFiles(storage), ...files]);
}

/** Returns the files that remain. */
export function removeRecoveredFiles(storage: KeyValueStorage, files: MediaFile[]): MediaFile[] {
  const remainingFiles = differenceBy(readRecoveredFiles(storage), files, ({ id }) => id);
  writeStoredValue(storage, RECOVERED_FILES_KEY, remainingFiles);
  return remainingFiles;
}

async function recoverInterruptedPick(services: Services, storage: KeyValueStorage): Promise<void> {
  const openPick = readStoredValue<OpenPick>(storage, OPEN_PICK_KEY);
  if (!openPick) return;
  addRecoveredFiles(storage, openPick.earlierFiles);
  storage.removeItem(OPEN_PICK_KEY);

  const pickedFiles = await services.mediaPicker.takePendingFiles();
  const { files, refusals } = await storeFilesWithinLimits(services, pickedFiles, pickedFiles.length);
  if (refusals.length > 0) showToast({ tone: 'warning', title: refusals.join(' ') });
  addRecoveredFiles(storage, files);
  const fileCount = openPick.earlierFiles.length + files.length;
  if (fileCount === 0) return;

  router.navigate(openPick.route);
  showToast({
    tone: 'warning',
    title: `${formatCount(fileCount, 'file is', 'files are')} not attached yet`,
    body: 'The phone restarted the app. Tap Add to use what was recovered.',
  });
}

/** Keeps the files of a pick that the app did not survive, and returns to the screen that asked for them. */
export function useInterruptedPickRecovery(): void {
  const services = useServices();
  const { durableStorage } = useAccount();
  useEffect(() => {
    recoverInterruptedPick(services, durableStorage).catch(() =>
      showToast({ tone: 'danger', title: 'Your last photo or video was not kept', body: 'Take it again.' }),
    );
  }, [services, durableStorage]);
}
