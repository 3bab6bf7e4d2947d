import type { MediaFile } from '@airfield/domain/media/schemas';
import { useCallback, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useServices } from '../../../platform/services.ts';
import { useAccount } from '../../../sync/accountContext.ts';
import { useAirport } from '../../../sync/airportContext.ts';
import { OVERLAY_COLORS } from '../overlayColors.ts';
import { useMediaSource } from '../useMediaSource.ts';
import { LoadFailure } from './ViewerMessage.tsx';

export function VideoPage({ file }: { file: MediaFile }): ReactElement {
  const { VideoPlayer } = useServices();
  const { mediaLoader } = useAccount();
  const { id: airportId } = useAirport();
  const [hasPlaybackFailed, setHasPlaybackFailed] = useState(false);
  const { source, hasFailed, reload } = useMediaSource(
    file.id,
    useCallback(() => mediaLoader.loadVideoSource(airportId, file), [mediaLoader, airportId, file]),
  );

  function retryPlayback(): void {
    setHasPlaybackFailed(false);
    reload();
  }

  if (hasFailed || hasPlaybackFailed) return <LoadFailure noun="video" onRetry={retryPlayback} />;
  if (!source)
    return (
      <ActivityIndicator
        aria-label="Loading video"
        color={OVERLAY_COLORS.text}
        style={StyleSheet.absoluteFill}
      />
    );
  return <VideoPlayer source={source} label={file.fileName} onError={() => setHasPlaybackFailed(true)} />;
}
