import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, type ReactElement } from 'react';
import type { VideoPlayerProps } from '../../mediaServices.ts';

export function DeviceVideoPlayer({ source, label, onError }: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer(source);
  useEffect(() => player.play(), [player]);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onError();
  });
  return (
    <VideoView
      player={player}
      aria-label={label}
      nativeControls
      contentFit="contain"
      style={{ width: '100%', height: '100%' }}
    />
  );
}
