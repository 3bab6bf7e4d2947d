import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { ImageSize } from '../../sync/mediaLoader.ts';
import { Icon } from '../../ui/Icon.tsx';
import { Column } from '../../ui/layout.tsx';
import { useColors } from '../../ui/theme.ts';
import { useImageUri } from './queries.ts';

interface MediaImageProps {
  mediaId: string;
  /** A thumbnail is at most 640 pixels on its longer side. */
  size?: ImageSize;
  contentFit?: 'cover' | 'contain';
  /** Without a label, the image is hidden from screen readers. */
  label?: string;
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
}

/** Shows a photo or a video's frame, whether it is picked, queued or uploaded. */
export function MediaImage({
  mediaId,
  size = 'thumbnail',
  contentFit = 'cover',
  label,
  style,
}: MediaImageProps): ReactElement {
  const colors = useColors();
  const { source: uri, hasFailed } = useImageUri(mediaId, size);
  return (
    <Column
      align="center"
      justify="center"
      aria-hidden={!label}
      style={[{ overflow: 'hidden', backgroundColor: colors.muted }, style]}
    >
      {uri ? (
        <Image
          source={{ uri }}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          contentFit={contentFit}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {hasFailed && <Icon icon={ImageOff} color="textSecondary" />}
    </Column>
  );
}
