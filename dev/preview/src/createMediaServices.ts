import type {
  FileTransfer,
  LocalDocument,
  MediaServices,
} from '@airfield/mobile/src/platform/mediaServices.ts';
import { browserFileCache, browserFileStore } from './media/browserFiles.ts';
import { browserMediaPicker } from './media/browserMediaPicker.ts';
import { BrowserVideoPlayer } from './media/BrowserVideoPlayer.tsx';

/** Unlike `fetch`, XMLHttpRequest reports upload progress. */
async function transferFile({
  uri,
  url,
  headers,
  signal,
  onProgress,
}: FileTransfer): Promise<{ status: number; body: string }> {
  const body = await (await fetch(uri, { signal })).blob();
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error(`PUT ${url} failed`));
    signal.addEventListener('abort', () => request.abort());
    request.send(body);
  });
}

async function downloadFile({ uri, fileName }: LocalDocument): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
}

async function previewFile(file: LocalDocument): Promise<void> {
  if (file.mime === 'application/pdf') window.open(file.uri);
  else await downloadFile(file);
}

export function createMediaServices(): MediaServices {
  return {
    mediaPicker: browserMediaPicker,
    fileStore: browserFileStore,
    fileCache: browserFileCache,
    transferFile,
    previewFile,
    shareFile: downloadFile,
    VideoPlayer: BrowserVideoPlayer,
  };
}
