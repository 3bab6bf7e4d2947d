import type { ComponentType } from 'react';

/** A file at a temporary `uri`, which the system may delete after the app exits. */
export interface PickedFile {
  uri: string;
  fileName: string;
  mime: string;
  sizeBytes: number;
  durationMs?: number;
  /** A JPEG frame of a video. */
  thumbnailUri?: string;
}

/** Each function resolves to no files if the user cancels. */
export interface MediaPicker {
  pickFromLibrary: (options: {
    maxCount: number;
    allowsVideo: boolean;
    allowsCropping: boolean;
  }) => Promise<PickedFile[]>;
  requestCameraPermission: () => Promise<boolean>;
  captureWithCamera: (options: { kind: 'photo' | 'video'; allowsCropping: boolean }) => Promise<PickedFile[]>;
  pickDocuments: (options: { allowsMultiple: boolean }) => Promise<PickedFile[]>;
  /** Returns, once, what the camera or the library delivered after Android had killed the app. */
  takePendingFiles: () => Promise<PickedFile[]>;
}

/** Holds the files that exist only on this phone. URIs change with an app update, so callers keep names. */
export interface FileStore {
  saveFile: (name: string, sourceUri: string) => Promise<void>;
  findUri: (name: string) => Promise<string | null>;
  listNames: () => Promise<string[]>;
  deleteFile: (name: string) => Promise<void>;
}

/** Holds copies of server files, which may be lost. A key is a relative path. */
export interface FileCache {
  /** Returns the URI of the saved body. */
  saveResponse: (key: string, response: Response) => Promise<string>;
  findUri: (key: string) => Promise<string | null>;
  clearFiles: () => Promise<void>;
}

export interface FileTransfer {
  uri: string;
  url: string;
  headers: Record<string, string>;
  signal: AbortSignal;
  /** `ratio` is from 0 to 1. */
  onProgress: (ratio: number) => void;
}

export interface VideoPlayerProps {
  source: { uri: string; headers?: Record<string, string> };
  label: string;
  onError: () => void;
}

export type LocalDocument = Pick<PickedFile, 'uri' | 'fileName' | 'mime'>;

export interface MediaServices {
  mediaPicker: MediaPicker;
  fileStore: FileStore;
  fileCache: FileCache;
  /** Sends a file as the raw body of a PUT request. Resolves for any response status. */
  transferFile: (transfer: FileTransfer) => Promise<{ status: number; body: string }>;
  /** Opens the system's document viewer. */
  previewFile: (file: LocalDocument) => Promise<void>;
  /** Opens the share sheet. */
  shareFile: (file: LocalDocument) => Promise<void>;
  /** Fills its parent, and starts playing when it is mounted. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
