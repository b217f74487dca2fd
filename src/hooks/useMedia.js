import { useMemo } from 'react';

import { useMediaRecords } from './useMediaRecords.js';

export const useMedia = id => {
  const { mediaById, isLoading } = useMediaRecords([id]);
  const media = mediaById[id] ?? null;
  const uri = useMemo(
    () => media && `data:${media.mimeType};base64,${media.base64}`,
    [media],
  );
  return { media, uri, isLoading };
};
