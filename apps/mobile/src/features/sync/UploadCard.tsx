import { getProblemMessage } from '@airfield/domain/errors/problem';
import { formatFileSize } from '@airfield/domain/media/format';
import { joinDetails } from '@airfield/domain/text/format';
import CircleX from 'lucide-react-native/icons/circle-x';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useState, type ReactElement } from 'react';
import { useServices } from '../../platform/services.ts';
import { useAccount } from '../../sync/accountContext.ts';
import type { QueuedUpload } from '../../sync/queuedUpload.ts';
import { Badge } from '../../ui/Badge.tsx';
import { Button, ButtonRow } from '../../ui/Button.tsx';
import { ConfirmSheet } from '../../ui/ConfirmSheet.tsx';
import { IconTile } from '../../ui/IconTile.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS } from '../../ui/theme.ts';
import { MediaImage } from '../media/MediaImage.tsx';
import { useUploadProgress } from '../media/queries.ts';
import { useOpenFile } from '../media/viewer/useOpenFile.ts';
import { useOtherAirportName } from './queries.ts';
import { SYNC_BADGES } from './SyncBadge.tsx';

const THUMBNAIL_SIZE = 48;

function UploadBadge({ upload, ratio }: { upload: QueuedUpload; ratio: number | null }): ReactElement {
  if (upload.status === 'failed') return <Badge label="Not sent" tone="danger" icon={CircleX} />;
  return ratio === null ? (
    <Badge {...SYNC_BADGES.pending} />
  ) : (
    <Badge label={`${Math.round(ratio * 100)}%`} tone="primary" />
  );
}

export function UploadCard({ upload }: { upload: QueuedUpload }): ReactElement {
  const { uploadQueue } = useAccount();
  const ratio = useUploadProgress(upload.id);
  const otherAirportName = useOtherAirportName(upload.airportId);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { openFile: shareFile, isOpening } = useOpenFile(upload, useServices().shareFile);
  const isRecordDeleted = upload.problem?.status === 404;

  return (
    <Column gap="md" padding="lg">
      <Row align="flex-start" gap="md">
        {upload.hasThumbnail ? (
          <MediaImage
            mediaId={upload.id}
            style={{ width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.control }}
          />
        ) : (
          <IconTile icon={Paperclip} size={THUMBNAIL_SIZE} />
        )}
        <Column fill gap="xxs">
          <Row align="flex-start" justify="space-between">
            <Text variant="rowTitle" numberOfLines={3}>
              {upload.recordTitle}
            </Text>
            <UploadBadge upload={upload} ratio={ratio} />
          </Row>
          <Text variant="caption">
            {joinDetails(upload.fileName, formatFileSize(upload.sizeBytes), otherAirportName)}
          </Text>
        </Column>
      </Row>
      {ratio !== null && <ProgressBar ratio={ratio} label={`Uploading ${upload.fileName}`} />}
      {upload.status === 'failed' && (
        <Text variant="control" color="danger">
          {upload.problem
            ? getProblemMessage(upload.problem)
            : 'The upload kept failing. The file is still on this phone.'}
        </Text>
      )}
      <ButtonRow>
        <Button label="Discard" variant="muted" onPress={() => setIsDiscarding(true)} />
        {isRecordDeleted && (
          <Button label="Save a copy" variant="tinted" isBusy={isOpening} onPress={shareFile} />
        )}
        {!isRecordDeleted && ratio === null && (
          <Button label="Retry" variant="tinted" onPress={() => uploadQueue.retryUpload(upload.id)} />
        )}
      </ButtonRow>
      {isDiscarding && (
        <ConfirmSheet
          title={`Discard “${upload.fileName}”?`}
          message={`It is removed from this app and is not attached to “${upload.recordTitle}”.`}
          confirmLabel="Discard file"
          onConfirm={() => uploadQueue.discardUpload(upload)}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </Column>
  );
}
