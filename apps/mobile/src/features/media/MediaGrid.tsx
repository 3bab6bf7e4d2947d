import type { MediaFile } from '@airfield/domain/media/schemas';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon.tsx';
import { Text } from '../../ui/Text.tsx';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/Touchable.tsx';
import { MediaTile } from './MediaTile.tsx';
import { OVERLAY_COLORS } from './overlayColors.ts';
import { MediaViewer, type MediaRemoval } from './viewer/MediaViewer.tsx';

const COLUMN_COUNT = 3;

interface MediaGridProps {
  files: MediaFile[];
  /** Further files are counted on the last tile, and reached in the viewer. */
  maxTileCount?: number;
  addLabel?: string;
  onAdd?: () => void;
  /** Puts a button on each tile that drops a file that is not saved yet. */
  onDeselect?: (file: MediaFile) => void;
  removal?: MediaRemoval;
}

function AddButton({
  label,
  isTile,
  onPress,
}: {
  label: string;
  isTile: boolean;
  onPress: () => void;
}): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[
        styles.addButton,
        isTile ? styles.addTile : styles.addRow,
        { borderColor: colors.border, backgroundColor: colors.surface },
      ]}
    >
      <Icon icon={ImagePlus} size={22} color="primary" />
      <Text variant="label" color="primary">
        {isTile ? 'Add' : label}
      </Text>
    </Touchable>
  );
}

/** Tiles in three columns, each of which opens the viewer. */
export function MediaGrid({
  files,
  maxTileCount,
  addLabel = 'Add photos or files',
  onAdd,
  onDeselect,
  removal,
}: MediaGridProps): ReactElement | null {
  const [openedIndex, setOpenedIndex] = useState<number | null>(null);
  const visibleFiles = files.slice(0, maxTileCount);
  const isLastRowFull = visibleFiles.length % COLUMN_COUNT === 0;
  if (files.length === 0 && openedIndex !== null) setOpenedIndex(null);
  if (files.length === 0) return onAdd ? <AddButton label={addLabel} isTile={false} onPress={onAdd} /> : null;

  return (
    <View style={styles.grid}>
      {visibleFiles.map((file, index) => (
        <View key={file.id} style={styles.cell}>
          <MediaTile
            file={file}
            hiddenCount={index === visibleFiles.length - 1 ? files.length - visibleFiles.length : 0}
            onPress={() => setOpenedIndex(index)}
          />
          {onDeselect && (
            <Touchable
              aria-label={`Remove ${file.fileName}`}
              onPress={() => onDeselect(file)}
              style={styles.deselectTarget}
            >
              <View style={styles.deselectIcon}>
                <X size={14} color={OVERLAY_COLORS.text} />
              </View>
            </Touchable>
          )}
        </View>
      ))}
      {onAdd && (
        <View style={isLastRowFull ? styles.fullRow : styles.cell}>
          <AddButton label={addLabel} isTile={!isLastRowFull} onPress={onAdd} />
        </View>
      )}
      {openedIndex !== null && (
        <MediaViewer
          files={files}
          initialIndex={openedIndex}
          removal={removal}
          onClose={() => setOpenedIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: '33.33%', aspectRatio: 1.2, padding: SPACING.xs },
  fullRow: { width: '100%', padding: SPACING.xs },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: RADIUS.control,
  },
  addTile: { flex: 1, gap: SPACING.xs },
  addRow: { flexDirection: 'row', gap: SPACING.sm, padding: SPACING.lg },
  deselectTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    padding: SPACING.sm,
  },
  deselectIcon: { padding: SPACING.xs, borderRadius: RADIUS.pill, backgroundColor: OVERLAY_COLORS.scrim },
});
