import { MEDIA_ERRORS } from '@airfield/domain/media/errors';
import { getFileSizeError } from '@airfield/domain/media/rules';
import type { MediaFile } from '@airfield/domain/media/schemas';
import { formatCount } from '@airfield/domain/text/format';
import type { MediaPicker, PickedFile } from '../../platform/mediaServices.ts';
import type { Services } from '../../platform/services.ts';
import { storePickedFile } from '../../sync/storedFiles.ts';

export type PickSource = 'photo' | 'video' | 'library' | 'documents';

export interface PickOptions {
  /** How many more files the record or field can take. */
  maxCount: number;
  isPhotoOnly?: boolean;
  /** Lets the user crop, and so pick only one photo at a time. */
  allowsCropping?: boolean;
}

interface PickResult {
  files: MediaFile[];
  /** Tells the user why a chosen file was left out. */
  refusals: string[];
}

function openPicker(
  mediaPicker: MediaPicker,
  source: PickSource,
  { maxCount, isPhotoOnly = false, allowsCropping = false }: PickOptions,
): Promise<PickedFile[]> {
  if (source === 'documents') return mediaPicker.pickDocuments({ allowsMultiple: maxCount > 1 });
  if (source === 'library')
    return mediaPicker.pickFromLibrary({ maxCount, allowsVideo: !isPhotoOnly, allowsCropping });
  return mediaPicker.captureWithCamera({ kind: source, allowsCropping });
}

/** Moves to the file store the first `maxCount` of `pickedFiles` that have an allowed size. */
export async function storeFilesWithinLimits(
  services: Services,
  pickedFiles: PickedFile[],
  maxCount: number,
): Promise<PickResult> {
  const files: MediaFile[] = [];
  const refusals: string[] = [];
  let excessCount = 0;

  for (const pickedFile of pickedFiles) {
    const sizeError = getFileSizeError(pickedFile.sizeBytes);
    if (sizeError) refusals.push(`${pickedFile.fileName} was not added. ${MEDIA_ERRORS[sizeError].message}`);
    else if (files.length >= maxCount) excessCount++;
    else files.push(await storePickedFile(services, pickedFile));
  }
  if (excessCount > 0)
    refusals.push(
      `${formatCount(excessCount, 'file was', 'files were')} not added. ${MEDIA_ERRORS.media_limit_reached.message}`,
    );
  return { files, refusals };
}

/** Opens a system picker, and stores the chosen files. */
export async function pickFiles(
  services: Services,
  source: PickSource,
  options: PickOptions,
): Promise<PickResult> {
  const pickedFiles = await openPicker(services.mediaPicker, source, options);
  return storeFilesWithinLimits(services, pickedFiles, options.maxCount);
}
