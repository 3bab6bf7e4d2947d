import { delay, withTimeout } from 'es-toolkit/promise';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
  type ImagePickerAsset,
  type ImagePickerResult,
} from 'expo-image-picker';
import { createVideoPlayer, type VideoThumbnail } from 'expo-video';
import { Platform } from 'react-native';
import type { MediaPicker, PickedFile } from '../../mediaServices.ts';

const MAX_PHOTO_SIZE = 4096;
const VIDEO_THUMBNAIL_SIZE = 640;
const JPEG_QUALITY = 0.8;
const VIDEO_SOURCE_TIMEOUT_MS = 5000;
/**
 * On iOS, a picker resolves before its dismissal animation ends, and no event marks the end. Closing the sheet
 * under it sooner would leave that sheet's modal on screen.
 */
const PICKER_DISMISSAL_MS = Platform.OS === 'ios' ? 700 : 0;

/** Returns the URI of an upright JPEG. The server cannot decode HEIC, which is the iPhone's default. */
async function saveAsJpeg(source: string | VideoThumbnail): Promise<string> {
  const context = ImageManipulator.manipulate(source, {
    maxWidth: MAX_PHOTO_SIZE,
    maxHeight: MAX_PHOTO_SIZE,
  });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  image.release();
  context.release();
  return uri;
}

async function saveFirstFrame(videoUri: string): Promise<string | undefined> {
  const player = createVideoPlayer(null);
  try {
    const sourceChange = new Promise((resolve) => player.addListener('sourceChange', resolve));
    await player.replaceAsync(videoUri);
    // On iOS, replaceAsync resolves before the player has the source, and no frame is generated until it does.
    await withTimeout(() => sourceChange, VIDEO_SOURCE_TIMEOUT_MS);
    const [frame] = await player.generateThumbnailsAsync([0], {
      maxWidth: VIDEO_THUMBNAIL_SIZE,
      maxHeight: VIDEO_THUMBNAIL_SIZE,
    });
    return frame && (await saveAsJpeg(frame));
  } finally {
    player.release();
  }
}

async function convertVideo({ uri, fileName, mimeType, duration }: ImagePickerAsset): Promise<PickedFile> {
  const file = new File(uri);
  return {
    uri,
    fileName: fileName ?? file.name,
    mime: mimeType ?? file.type,
    sizeBytes: file.size,
    durationMs: duration ? Math.round(duration) : undefined,
    // A video whose frames this phone cannot decode is still attached.
    thumbnailUri: await saveFirstFrame(uri).catch(() => undefined),
  };
}

async function convertPhoto(asset: ImagePickerAsset): Promise<PickedFile> {
  const uri = await saveAsJpeg(asset.uri);
  const baseName = asset.fileName?.replace(/\.\w+$/, '') ?? 'Photo';
  return { uri, fileName: `${baseName}.jpg`, mime: 'image/jpeg', sizeBytes: new File(uri).size };
}

async function convertAssets({ assets }: ImagePickerResult): Promise<PickedFile[]> {
  const dismissal = delay(PICKER_DISMISSAL_MS);
  const files: PickedFile[] = [];
  // One at a time, since each decoded photo takes about 50 MB.
  for (const asset of assets ?? [])
    files.push(await (asset.type === 'video' ? convertVideo(asset) : convertPhoto(asset)));
  await dismissal;
  return files;
}

export const deviceMediaPicker: MediaPicker = {
  pickFromLibrary: ({ maxCount, allowsVideo, allowsCropping }) =>
    launchImageLibraryAsync({
      mediaTypes: allowsVideo ? ['images', 'videos'] : ['images'],
      allowsEditing: allowsCropping,
      allowsMultipleSelection: maxCount > 1 && !allowsCropping,
      selectionLimit: maxCount,
      orderedSelection: true,
      shouldDownloadFromNetwork: true,
      // Not every Android phone plays the HEVC that an iPhone records.
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
      videoExportPreset: VideoExportPreset.H264_1280x720,
    }).then(convertAssets),
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  captureWithCamera: ({ kind, allowsCropping }) =>
    launchCameraAsync({
      mediaTypes: kind === 'video' ? ['videos'] : ['images'],
      allowsEditing: allowsCropping,
    }).then(convertAssets),
  async takePendingFiles() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? convertAssets(result) : [];
  },

  async pickDocuments({ allowsMultiple }) {
    const { assets } = await getDocumentAsync({ multiple: allowsMultiple, copyToCacheDirectory: true });
    await delay(PICKER_DISMISSAL_MS);
    return (assets ?? []).map(({ uri, name, mimeType }) => ({
      uri,
      fileName: name,
      mime: mimeType ?? 'application/octet-stream',
      sizeBytes: new File(uri).size,
    }));
  },
};
