import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { PHOTO_BYTES } from '@airfield/testing/factories/media';
import { useEffect, useState, type ReactElement } from 'react';
import { Text } from 'react-native';
import type {
  FileTransfer,
  LocalDocument,
  MediaServices,
  PickedFile,
  VideoPlayerProps,
} from '../src/platform/mediaServices.ts';
import type { TestNetwork } from './testNetwork.ts';

const PROGRESS_STEP_COUNT = 4;

/** A photo, unless `mime` and `bytes` say otherwise. */
interface TestFile extends Partial<Pick<PickedFile, 'mime' | 'sizeBytes' | 'durationMs'>> {
  fileName: string;
  bytes?: Buffer;
}

interface OpenedFile extends LocalDocument {
  bytes: Buffer;
}

export interface TestMedia {
  services: MediaServices;
  /** Sets what the user chooses in the next picker, whichever it is. */
  selectFiles: (files: TestFile[]) => void;
  settings: { isCameraAllowed: boolean; transferDurationMs: number; isTransferFailing: boolean };
  openedPickers: ('library' | 'camera' | 'documents')[];
  previewedFiles: OpenedFile[];
  sharedFiles: OpenedFile[];
  /** The URL of each transfer that was started. */
  transferUrls: string[];
  /** Maps the file cache's keys to URIs. */
  cachedUris: Map<string, string>;
}

/** Files live in memory; transfers and playback use the real server. */
export function createTestMedia(network: TestNetwork): TestMedia {
  const bytesByUri = new Map<string, Buffer>();
  const storedUris = new Map<string, string>();
  const cachedUris = new Map<string, string>();
  const settings = { isCameraAllowed: true, transferDurationMs: 0, isTransferFailing: false };
  const openedPickers: TestMedia['openedPickers'] = [];
  const previewedFiles: OpenedFile[] = [];
  const sharedFiles: OpenedFile[] = [];
  const transferUrls: string[] = [];
  const selectedFiles: TestFile[] = [];

  function writeBytes(bytes: Buffer): string {
    const uri = `file:///${randomUUID()}`;
    bytesByUri.set(uri, bytes);
    return uri;
  }

  function readBytes(uri: string): Buffer<ArrayBuffer> {
    const bytes = bytesByUri.get(uri);
    if (!bytes) throw new Error(`uri ${uri} does not exist`);
    return Buffer.from(bytes);
  }

  function openPicker(picker: TestMedia['openedPickers'][number]): Promise<PickedFile[]> {
    openedPickers.push(picker);
    return takeSelectedFiles();
  }

  async function takeSelectedFiles(): Promise<PickedFile[]> {
    return selectedFiles.splice(0).map(({ bytes = PHOTO_BYTES, mime = 'image/png', ...file }) => ({
      uri: writeBytes(bytes),
      mime,
      sizeBytes: bytes.length,
      thumbnailUri: mime.startsWith('video/') ? writeBytes(PHOTO_BYTES) : undefined,
      ...file,
    }));
  }

  async function transferFile({
    uri,
    url,
    onProgress,
    ...init
  }: FileTransfer): Promise<{ status: number; body: string }> {
    transferUrls.push(url);
    if (settings.isTransferFailing) throw new Error('the test transfer was reset');
    for (let step = 1; step <= PROGRESS_STEP_COUNT; step++) {
      await sleep(settings.transferDurationMs / PROGRESS_STEP_COUNT);
      onProgress(step / PROGRESS_STEP_COUNT);
    }
    const response = await network.services.fetch(url, { ...init, method: 'PUT', body: readBytes(uri) });
    return { status: response.status, body: await response.text() };
  }

  /** Shows "Playing <label>" once the source answers a range request, as a native player needs. */
  function TestVideoPlayer({ source, label, onError }: VideoPlayerProps): ReactElement | null {
    const [isPlaying, setIsPlaying] = useState(bytesByUri.has(source.uri));
    useEffect(() => {
      if (isPlaying) return;
      network.services
        .fetch(source.uri, { headers: { ...source.headers, range: 'bytes=0-1' } })
        .then(({ status }) => (status === 206 ? setIsPlaying(true) : onError()), onError);
    }, [source, isPlaying, onError]);
    return isPlaying ? <Text>Playing {label}</Text> : null;
  }

  const services: MediaServices = {
    mediaPicker: {
      pickFromLibrary: () => openPicker('library'),
      requestCameraPermission: async () => settings.isCameraAllowed,
      captureWithCamera: () => openPicker('camera'),
      pickDocuments: () => openPicker('documents'),
      takePendingFiles: takeSelectedFiles,
    },
    fileStore: {
      saveFile: async (name, sourceUri) => void storedUris.set(name, sourceUri),
      findUri: async (name) => storedUris.get(name) ?? null,
      listNames: async () => [...storedUris.keys()],
      deleteFile: async (name) => void storedUris.delete(name),
    },
    fileCache: {
      async saveResponse(key, response) {
        const uri = writeBytes(Buffer.from(await response.arrayBuffer()));
        cachedUris.set(key, uri);
        return uri;
      },
      findUri: async (key) => cachedUris.get(key) ?? null,
      clearFiles: async () => cachedUris.clear(),
    },
    transferFile,
    previewFile: async (file) => void previewedFiles.push({ ...file, bytes: readBytes(file.uri) }),
    shareFile: async (file) => void sharedFiles.push({ ...file, bytes: readBytes(file.uri) }),
    VideoPlayer: TestVideoPlayer,
  };
  const selectFiles = (files: TestFile[]): void => void selectedFiles.push(...files);
  return {
    services,
    selectFiles,
    settings,
    openedPickers,
    previewedFiles,
    sharedFiles,
    transferUrls,
    cachedUris,
  };
}
