import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '../../context/index.js';

/** Plays the audio at `uri`. `positionMs` is null while stopped. */
export const usePlayback = (uri, { onError }) => {
  const { recorder } = useServices();
  const [playingUri, setPlayingUri] = useState(null);
  const [positionMs, setPositionMs] = useState(0);
  const isPlaying = playingUri !== null && playingUri === uri;

  const handleError = useEffectEvent(error => {
    setPlayingUri(null);
    onError(error);
  });

  useEffect(() => {
    if (!isPlaying) {
      return;
    }
    recorder
      .startPlayback(uri, {
        onProgress: setPositionMs,
        onEnd: () => setPlayingUri(null),
      })
      .catch(error => handleError(error));
    return () => {
      recorder.stopPlayback().catch(error => handleError(error));
    };
  }, [isPlaying, recorder, uri]);

  const togglePlayback = () => {
    setPositionMs(0);
    setPlayingUri(isPlaying ? null : uri);
  };

  return { positionMs: isPlaying ? positionMs : null, togglePlayback };
};
