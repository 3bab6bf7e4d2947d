import { DeviceVideoPlayer } from '@airfield/mobile/src/platform/device/media/DeviceVideoPlayer.tsx';
import type { VideoPlayerProps } from '@airfield/mobile/src/platform/mediaServices.ts';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

/** A video element cannot send headers, so the phone's player gets the video as an object URL. */
export function BrowserVideoPlayer({ source, label, onError }: VideoPlayerProps): ReactElement | null {
  const [objectUrl, setObjectUrl] = useState<string>();
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    fetch(source.uri, { headers: source.headers })
      .then(async (response) => setObjectUrl(URL.createObjectURL(await response.blob())))
      .catch(() => handleError());
  }, [source]);

  return objectUrl ? <DeviceVideoPlayer source={{ uri: objectUrl }} label={label} onError={onError} /> : null;
}
