import type { MediaPicker, PickedFile } from '@airfield/mobile/src/platform/mediaServices.ts';

function toPickedFile(file: File): PickedFile {
  return {
    uri: URL.createObjectURL(file),
    fileName: file.name,
    mime: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
}

function openFileDialog(accept: string, multiple: boolean): Promise<PickedFile[]> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept, multiple });
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [], toPickedFile)));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  });
}

/** The file dialog stands in for the camera too. */
export const browserMediaPicker: MediaPicker = {
  pickFromLibrary: ({ maxCount, allowsVideo }) =>
    openFileDialog(allowsVideo ? 'image/*,video/*' : 'image/*', maxCount > 1),
  requestCameraPermission: () => Promise.resolve(true),
  captureWithCamera: ({ kind }) => openFileDialog(kind === 'video' ? 'video/*' : 'image/*', false),
  pickDocuments: ({ allowsMultiple }) => openFileDialog('', allowsMultiple),
  takePendingFiles: () => Promise.resolve([]),
};
