import type { MediaFile } from '@airfield/domain/media/schemas';
import { formatCount } from '@airfield/domain/text/format';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Images from 'lucide-react-native/icons/images';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, Linking } from 'react-native';
import { useServices } from '../../platform/services.ts';
import { useAccount } from '../../sync/accountContext.ts';
import { Banner } from '../../ui/Banner.tsx';
import { Button } from '../../ui/Button.tsx';
import { Card } from '../../ui/Card.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import type { IconComponent } from '../../ui/Icon.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Row } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/ListRow.tsx';
import { Sheet } from '../../ui/Sheet.tsx';
import { SheetHost } from '../../ui/SheetHost.tsx';
import { Text } from '../../ui/Text.tsx';
import { TextButton } from '../../ui/TextButton.tsx';
import { readRecoveredFiles, removeRecoveredFiles, useRecoverablePick } from './interruptedPick.ts';
import { MediaGrid } from './MediaGrid.tsx';
import { pickFiles, type PickOptions, type PickSource } from './pickFiles.ts';

const CAMERA_DENIED_MESSAGE =
  'Camera access is off. Choose from your library, or allow the camera in Settings.';
const PICK_FAILED_MESSAGE = 'That could not be added. Check that the phone has free space, and try again.';

const SOURCES: { source: PickSource; label: string; icon: IconComponent; offersPhotos: boolean }[] = [
  { source: 'photo', label: 'Take photo', icon: Camera, offersPhotos: true },
  { source: 'video', label: 'Record video', icon: Video, offersPhotos: false },
  { source: 'library', label: 'Choose from library', icon: Images, offersPhotos: true },
  { source: 'documents', label: 'Choose files', icon: FileText, offersPhotos: false },
];

export interface MediaPickerOptions extends PickOptions {
  /** Previews the files in the sheet first. Set it where `onPick` saves at once. */
  needsConfirmation?: boolean;
  onPick: (files: MediaFile[]) => void;
}

/** The sheet stays open under the system picker, since iOS cannot present one modal while it dismisses another. */
export function MediaPickerSheet({
  needsConfirmation,
  onPick,
  onClose,
  ...options
}: MediaPickerOptions & { onClose: () => void }): ReactElement {
  const services = useServices();
  const { durableStorage } = useAccount();
  const runRecoverablePick = useRecoverablePick();
  const [recoveredFiles, setRecoveredFiles] = useState(() => readRecoveredFiles(durableStorage));
  const [files, setFiles] = useState<MediaFile[]>([]);
  const [notices, setNotices] = useState<string[]>([]);
  const [step, setStep] = useState<'source' | 'picking' | 'preview'>('source');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const title = options.isPhotoOnly ? 'Add a photo' : 'Add photos or files';

  const offeredFiles = recoveredFiles
    .filter(({ kind }) => kind === 'photo' || !options.isPhotoOnly)
    .slice(0, options.maxCount - files.length);

  function requestClose(): void {
    if (files.length === 0) onClose();
    else setIsConfirmingDiscard(true);
  }

  function finishPicking(pickedFiles: MediaFile[]): void {
    onPick(pickedFiles);
    onClose();
  }

  async function pickFromSource(source: PickSource): Promise<void> {
    setStep('picking');
    const needsCamera = source === 'photo' || source === 'video';
    const isCameraDenied = needsCamera && !(await services.mediaPicker.requestCameraPermission());
    const cameraNotices = isCameraDenied ? [CAMERA_DENIED_MESSAGE] : [];
    setNotices(cameraNotices);

    const result = await runRecoverablePick(
      () =>
        pickFiles(services, isCameraDenied ? 'library' : source, {
          ...options,
          maxCount: options.maxCount - files.length,
        }),
      files,
    );
    const allFiles = [...files, ...result.files];
    const allNotices = [...cameraNotices, ...result.refusals];
    if (allFiles.length > 0 && allNotices.length === 0 && !needsConfirmation) return finishPicking(allFiles);
    setNotices(allNotices);
    showFiles(allFiles);
  }

  function showFiles(newFiles: MediaFile[]): void {
    setFiles(newFiles);
    setStep(newFiles.length > 0 ? 'preview' : 'source');
  }

  function takeRecoveredFiles(): void {
    setRecoveredFiles(removeRecoveredFiles(durableStorage, offeredFiles));
    showFiles([...files, ...offeredFiles]);
  }

  function showFailure(): void {
    setNotices([PICK_FAILED_MESSAGE]);
    showFiles(files);
  }

  const pickerSheet = (
    <Sheet
      title={title}
      onClose={requestClose}
      footer={
        files.length > 0 && (
          <Button
            label={`Attach ${formatCount(files.length, 'file')}`}
            isDisabled={step === 'picking'}
            onPress={() => finishPicking(files)}
          />
        )
      }
    >
      {notices.length > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="warning"
          message={notices.join('\n')}
          action={
            notices.includes(CAMERA_DENIED_MESSAGE) && (
              <TextButton label="Settings" onPress={() => void Linking.openSettings()} />
            )
          }
        />
      )}
      {step === 'source' && offeredFiles.length > 0 && (
        <Banner
          icon={Images}
          tone="primary"
          title={`Use ${formatCount(offeredFiles.length, 'recovered file')}`}
          message="Kept when the app restarted"
          onPress={takeRecoveredFiles}
        />
      )}
      {step === 'source' && (
        <Card>
          {SOURCES.filter(({ offersPhotos }) => offersPhotos || !options.isPhotoOnly).map(
            ({ source, label, icon }) => (
              <ListRow
                key={source}
                title={label}
                leading={<IconTile icon={icon} />}
                trailing={null}
                onPress={() => void pickFromSource(source).catch(showFailure)}
              />
            ),
          )}
        </Card>
      )}
      {step === 'picking' && (
        <Row justify="center" padding="xxl">
          <ActivityIndicator aria-hidden />
          <Text color="textSecondary">Preparing…</Text>
        </Row>
      )}
      {step === 'preview' && (
        <MediaGrid
          files={files}
          onAdd={files.length < options.maxCount ? () => setStep('source') : undefined}
          onDeselect={(file) => showFiles(files.filter(({ id }) => id !== file.id))}
        />
      )}
    </Sheet>
  );

  return (
    <SheetHost label={title} onRequestClose={requestClose}>
      {isConfirmingDiscard ? (
        <ConfirmSheet
          title={`Discard ${formatCount(files.length, 'file')}?`}
          message="Nothing has been attached yet. What you took with the camera is not kept."
          confirmLabel="Discard"
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      ) : (
        pickerSheet
      )}
    </SheetHost>
  );
}
