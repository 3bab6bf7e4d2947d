import type { MediaFile } from '@airfield/domain/media/schemas';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { OVERLAY_COLORS } from '../overlayColors.ts';
import { useImageUri } from '../queries.ts';
import { LoadFailure } from './ViewerMessage.tsx';
import type { Size } from './zoom.ts';
import { ZoomView } from './ZoomView.tsx';

interface PhotoPageProps {
  file: MediaFile;
  viewport: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
}

/** Shows the thumbnail until the full photo has loaded, and in its place offline. */
export function PhotoPage({ file, ...zoomProps }: PhotoPageProps): ReactElement {
  const thumbnail = useImageUri(file.id, 'thumbnail');
  const photo = useImageUri(file.id, 'full');
  const [aspectRatio, setAspectRatio] = useState(1);
  const uri = photo.source ?? thumbnail.source;

  if (!uri && photo.hasFailed) return <LoadFailure noun="photo" onRetry={photo.reload} />;
  if (!uri)
    return (
      <ActivityIndicator
        aria-label="Loading photo"
        color={OVERLAY_COLORS.text}
        style={StyleSheet.absoluteFill}
      />
    );
  return (
    <ZoomView {...zoomProps} aspectRatio={aspectRatio}>
      <Image
        source={{ uri }}
        accessible
        accessibilityLabel={file.fileName}
        contentFit="contain"
        cachePolicy="none"
        allowDownscaling={!zoomProps.isZoomed}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        style={StyleSheet.absoluteFill}
      />
    </ZoomView>
  );
}
