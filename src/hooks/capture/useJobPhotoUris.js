import { toDataUri } from '@chalkbill/core';
import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../context/index.js';
import { listJobPhotos } from '../../services/editor/index.js';
import { useMediaRecords } from '../media/useMediaRecords.js';

/** The originals stay on the phone that took them; another phone has the printed copies. */
export const useJobPhotoUris = ({ jobInput, printedPhotoIds }) => {
  const { mediaStore } = useServices();
  const photoIds = jobInput?.photoIds ?? [];
  const { data: originals = [], isPending } = useQuery({
    queryKey: ['jobPhotos', photoIds],
    queryFn: () => listJobPhotos(mediaStore, photoIds),
    gcTime: 0,
  });
  const { mediaById, isLoading } = useMediaRecords(printedPhotoIds);

  const uris =
    originals.length > 0
      ? originals.map(photo => photo.uri)
      : Object.values(mediaById).map(toDataUri);
  return { uris, isLoading: isPending || isLoading };
};
