import { getMarkPath, MARK_COLORS, type Annotation } from '@airfield/domain/forms/annotation';
import { formatCount } from '@airfield/domain/text/format';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../ui/Text.tsx';
import { RADIUS, useColors } from '../../../ui/theme.ts';
import { useImageUri } from '../../media/queries.ts';

const CAMERA_ASPECT_RATIO = 4 / 3;
const STROKE_WIDTH_RATIO = 0.012;

export interface PhotoSize {
  width: number;
  height: number;
}

interface AnnotatedPhotoProps {
  annotation: Annotation;
  label: string;
  /** Shows the thumbnail in a row of a form. Otherwise the photo fills its parent, at full resolution. */
  isInline?: boolean;
  /** Covers exactly the photo. */
  renderOverlay?: (size: PhotoSize) => ReactElement;
}

function FullResolutionImage({ mediaId }: { mediaId: string }): ReactElement | null {
  const { source: uri } = useImageUri(mediaId, 'full');
  return uri ? <Image source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} /> : null;
}

/** The photo's box has the aspect ratio of the decoded, upright image, so marks do not depend on its EXIF orientation. */
export function AnnotatedPhoto({
  annotation: { mediaId, marks },
  label,
  isInline,
  renderOverlay,
}: AnnotatedPhotoProps): ReactElement {
  const colors = useColors();
  const { source: uri, hasFailed } = useImageUri(mediaId, 'thumbnail');
  const [frameSize, setFrameSize] = useState<PhotoSize>({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(CAMERA_ASPECT_RATIO);
  const width = Math.min(frameSize.width, frameSize.height * aspectRatio);
  const size = { width, height: width / aspectRatio };

  return (
    <View
      onLayout={({ nativeEvent }) => setFrameSize(nativeEvent.layout)}
      style={[styles.frame, { backgroundColor: colors.muted }, isInline ? styles.inline : styles.fill]}
    >
      {hasFailed ? (
        <Text variant="caption">This photo is not available yet.</Text>
      ) : (
        <View style={size}>
          <View
            accessible
            role="img"
            aria-label={`${label}, with ${formatCount(marks.length, 'mark')}`}
            style={styles.fill}
          >
            <View aria-hidden style={styles.fill}>
              {uri ? (
                <Image
                  source={{ uri }}
                  cachePolicy="memory"
                  onLoad={({ source }) => setAspectRatio(source.width / source.height)}
                  style={styles.fill}
                />
              ) : null}
              {!isInline && <FullResolutionImage mediaId={mediaId} />}
            </View>
            <Svg {...size} style={StyleSheet.absoluteFill}>
              {marks.map((mark, index) => (
                <Path
                  key={index}
                  d={getMarkPath(mark, size.width, size.height)}
                  fill="none"
                  stroke={MARK_COLORS[mark.color]}
                  strokeWidth={STROKE_WIDTH_RATIO * Math.max(size.width, size.height)}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              ))}
            </Svg>
          </View>
          {renderOverlay?.(size)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  inline: { width: '100%', aspectRatio: CAMERA_ASPECT_RATIO, borderRadius: RADIUS.control },
  fill: { flex: 1 },
});
