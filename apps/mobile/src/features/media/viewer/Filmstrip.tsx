import type { MediaFile } from '@airfield/domain/media/schemas';
import FileText from 'lucide-react-native/icons/file-text';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useRef, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/Touchable.tsx';
import { MediaImage } from '../MediaImage.tsx';
import { OVERLAY_COLORS } from '../overlayColors.ts';

const FRAME_SIZE = TOUCH_TARGET_SIZE + SPACING.sm;

interface FilmstripProps {
  files: MediaFile[];
  index: number;
  onIndexChange: (index: number) => void;
}

/** A thumbnail for each file. It keeps the current one in the middle. */
export function Filmstrip({ files, index, onIndexChange }: FilmstripProps): ReactElement {
  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const offset = Math.max(0, (index + 0.5) * FRAME_SIZE - useWindowDimensions().width / 2);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: offset });
  }, [offset]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollViewRef.current?.scrollTo({ x: offset, animated: false })}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {files.map((file, fileIndex) => (
        <Touchable
          key={file.id}
          aria-label={`Show ${file.fileName}`}
          onPress={() => onIndexChange(fileIndex)}
          style={[styles.frame, fileIndex === index && { borderColor: OVERLAY_COLORS.text }]}
        >
          <View style={styles.thumbnail}>
            {file.hasThumbnail && <MediaImage mediaId={file.id} style={StyleSheet.absoluteFill} />}
            <View>
              {file.kind === 'video' && (
                <Play size={18} color={OVERLAY_COLORS.text} fill={OVERLAY_COLORS.text} />
              )}
              {file.kind === 'file' && <FileText size={20} color={OVERLAY_COLORS.text} />}
            </View>
          </View>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.sm, paddingTop: SPACING.sm },
  frame: {
    width: FRAME_SIZE,
    height: FRAME_SIZE,
    padding: SPACING.xxs,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control,
  },
  thumbnail: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control - SPACING.xs,
    backgroundColor: OVERLAY_COLORS.surface,
  },
});
