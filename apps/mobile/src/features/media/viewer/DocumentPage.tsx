import { formatFileSize } from '@airfield/domain/media/format';
import type { MediaFile } from '@airfield/domain/media/schemas';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useServices } from '../../../platform/services.ts';
import { useOpenFile } from './useOpenFile.ts';
import { ViewerMessage } from './ViewerMessage.tsx';

export function DocumentPage({ file }: { file: MediaFile }): ReactElement {
  const { openFile, isOpening, errorMessage } = useOpenFile(file, useServices().previewFile);
  return (
    <ViewerMessage
      icon={FileText}
      title={file.fileName}
      message={errorMessage ?? formatFileSize(file.sizeBytes)}
      action={{ label: 'Preview', isBusy: isOpening, onPress: openFile }}
    />
  );
}
