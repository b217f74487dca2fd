import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { readMedia } from '../../services/media/index.js';
import { selectRecord } from '../../store/index.js';
import { useLoader } from '../common/useLoader.js';

const loadMedia = idsJson => readMedia(JSON.parse(idsJson));

/** `mediaById` leaves out the ids that are missing on this phone. */
export const useMediaRecords = ids => {
  const records = useSelector(
    state => ids.map(id => selectRecord(state, 'media', id)),
    shallowEqual,
  );
  const isMissing = records.includes(undefined);
  const { isLoading } = useLoader(loadMedia, JSON.stringify(ids), isMissing);
  const mediaById = useMemo(
    () =>
      Object.fromEntries(
        records.filter(Boolean).map(record => [record.id, record]),
      ),
    [records],
  );
  return { mediaById, isLoading };
};
