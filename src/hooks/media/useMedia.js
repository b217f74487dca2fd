import { toDataUri } from '@chalkbill/core';
import { useMemo } from 'react';

import { useMediaRecords } from './useMediaRecords.js';

export const useMedia = id => {
  const { mediaById, isLoading } = useMediaRecords([id]);
  const media = mediaById[id] ?? null;
  const uri = useMemo(() => media && toDataUri(media), [media]);
  return { media, uri, isLoading };
};
