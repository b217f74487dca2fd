import { getErrorMessage } from '../../config/errorMessages.js';
import { useServices } from '../../context/index.js';
import { useExclusiveMutation } from '../common/useExclusiveMutation.js';
import { useMedia } from './useMedia.js';
import { useMediaActions } from './useMediaActions.js';

/** Returns LogoField's props. `onChange` receives the new logo's id, or null. */
export const useLogoPicker = ({ logoId, onChange }) => {
  const { photos } = useServices();
  const { saveLogo } = useMediaActions();
  const { uri } = useMedia(logoId);

  const selection = useExclusiveMutation({
    mutationFn: async () => {
      const [image] = await photos.pickPhotos({ limit: 1 });
      if (image) {
        await onChange(await saveLogo(image));
      }
    },
  });

  return {
    uri,
    loading: selection.isPending,
    error: selection.error && getErrorMessage(selection.error),
    onChoose: () => selection.mutate(),
    onRemove: () => onChange(null),
  };
};
