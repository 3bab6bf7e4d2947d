import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { LocalDocument, MediaServices } from '../mediaServices.ts';
import { createFileCache, createFileStore } from './media/deviceFiles.ts';
import { deviceMediaPicker } from './media/deviceMediaPicker.ts';
import { DeviceVideoPlayer } from './media/DeviceVideoPlayer.tsx';

function shareFile({ uri, fileName, mime }: LocalDocument): Promise<void> {
  return shareAsync(uri, { mimeType: mime, dialogTitle: fileName });
}

async function previewFile(localDocument: LocalDocument): Promise<void> {
  const { uri, fileName, mime } = localDocument;
  const file = new File(uri);
  if (await file.canPreview({ mimeType: mime })) await file.preview({ mimeType: mime, title: fileName });
  else await shareFile(localDocument);
}

export function createMediaServices(): MediaServices {
  return {
    mediaPicker: deviceMediaPicker,
    fileStore: createFileStore(),
    fileCache: createFileCache(),
    transferFile: ({ uri, url, headers, signal, onProgress }) =>
      new File(uri).upload(url, {
        httpMethod: 'PUT',
        headers,
        signal,
        // A background session waits for a network instead of failing, and outlives a sign-out.
        sessionType: 'foreground',
        onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
      }),
    previewFile,
    shareFile,
    VideoPlayer: DeviceVideoPlayer,
  };
}
