import { LIMITS, UserFacingError } from '@chalkbill/core';

import { getErrorMessage } from '../../config/errorMessages.js';
import { useServices } from '../../context/index.js';
import { useExclusiveMutation } from '../common/useExclusiveMutation.js';
import { usePermission } from './usePermission.js';

export const useJobPhotos = ({ photoIds, onAdd, onRemove }) => {
  const { photos } = useServices();
  const cameraPermission = usePermission('camera');

  const selection = useExclusiveMutation({
    mutationFn: async getImages => {
      const limit = LIMITS.jobPhotoCount - photoIds.length;
      if (limit === 0) {
        throw new UserFacingError(
          'too-many-photos',
          `Add up to ${LIMITS.jobPhotoCount} photos. Remove one to make room.`,
        );
      }
      for (const image of await getImages({ limit })) {
        await onAdd(image);
      }
    },
  });

  const getCameraImages = async () => {
    try {
      const image = await photos.takePhoto();
      return image ? [image] : [];
    } catch (error) {
      // A denial is explained by the permission notice.
      if ((await cameraPermission.refreshStatus()) === 'denied') {
        return [];
      }
      throw error;
    }
  };

  return {
    photoIds,
    cameraPermission,
    isAdding: selection.isPending,
    errorMessage: selection.error && getErrorMessage(selection.error),
    takePhoto: () => selection.mutate(getCameraImages),
    pickPhotos: () => selection.mutate(photos.pickPhotos),
    dismissError: selection.reset,
    removePhoto: photoId => {
      selection.reset();
      onRemove(photoId);
    },
  };
};
