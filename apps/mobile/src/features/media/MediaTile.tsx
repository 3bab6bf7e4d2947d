import { formatVideoDuration } from '@airfield/domain/media/format';
import type { MediaFile } from '@airfield/domain/media/schemas';
import FileText from 'lucide-react-native/icons/file-text';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../ui/Badge.tsx';
import { Icon } from '../../ui/Icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ProgressBar } from '../../ui/ProgressBar.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { MediaImage } from './MediaImage.tsx';
import { OVERLAY_COLORS } from './overlayColors.ts';
import { useQueuedUpload, useUploadProgress } from './queries.ts';

function UploadStatus({ file }: { file: MediaFile }): ReactElement | null {
  const upload = useQueuedUpload(file.id);
  const ratio = useUploadProgress(file.id);
  if (!upload) return null;
  return (
    <View style={styles.status}>
      {ratio === null ? (
        <Row>
          {upload.status === 'failed' ? (
            <Badge label="Not sent" tone="danger" />
          ) : (
            <Badge label="Pending" tone="warning" />
          )}
        </Row>
      ) : (
        <ProgressBar ratio={ratio} label={`Uploading ${file.fileName}`} />
      )}
    </View>
  );
}

interface MediaTileProps {
  file: MediaFile;
  /** The number of further files that the tile stands for. */
  hiddenCount?: number;
  onPress: () => void;
}

/** Fills its parent. */
export function MediaTile({ file, hiddenCount = 0, onPress }: MediaTileProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={`${file.kind === 'video' ? 'Play' : 'Open'} ${file.fileName}`}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.muted }]}
    >
      {file.hasThumbnail && <MediaImage mediaId={file.id} style={StyleSheet.absoluteFill} />}
      <Column fill align="center" justify="center">
        {file.kind === 'file' && (
          <Column align="center" gap="xs" padding="sm" style={styles.document}>
            <Icon icon={FileText} size={22} color="primary" />
            <Text variant="tab" align="center" numberOfLines={2} maxFontSizeMultiplier={1.3}>
              {file.fileName}
            </Text>
          </Column>
        )}
        {file.kind === 'video' && hiddenCount === 0 && (
          <Row gap="xs" style={styles.duration}>
            <Play size={14} color={OVERLAY_COLORS.text} />
            <Text variant="badge" style={styles.overlayText}>
              {file.durationMs === null ? 'Video' : formatVideoDuration(file.durationMs)}
            </Text>
          </Row>
        )}
        {hiddenCount > 0 && (
          <Column align="center" justify="center" style={[StyleSheet.absoluteFill, styles.scrim]}>
            <Text variant="heading" style={styles.overlayText}>
              +{hiddenCount}
            </Text>
          </Column>
        )}
      </Column>
      <UploadStatus file={file} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
  document: { alignSelf: 'stretch' },
  duration: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: OVERLAY_COLORS.scrim,
  },
  scrim: { backgroundColor: OVERLAY_COLORS.scrim },
  overlayText: { color: OVERLAY_COLORS.text },
  status: { padding: SPACING.xs, paddingTop: 0 },
});
