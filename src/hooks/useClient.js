import { useSelector } from 'react-redux';

import { loadRecord } from '../services/records/index.js';
import { selectRecord } from '../store/index.js';
import { useLoader } from './useLoader.js';

const loadClient = id => loadRecord('clients', id);

export const useClient = id => {
  const client = useSelector(state => selectRecord(state, 'clients', id));
  const isMissing = client === undefined;
  const error = useLoader(loadClient, id, isMissing);
  return { client: client ?? null, isLoading: isMissing && !error, error };
};
