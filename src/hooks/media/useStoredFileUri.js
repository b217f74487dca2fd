import { skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '../../context/index.js';

/** The URI of a MediaStore file; null without an `id`, while loading, or if it is gone. */
export const useStoredFileUri = id => {
  const { mediaStore } = useServices();
  const { data: uri = null } = useQuery({
    queryKey: ['storedFileUri', id],
    queryFn: id ? () => mediaStore.getUri(id) : skipToken,
  });
  return uri;
};
