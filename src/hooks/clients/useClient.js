import { useSelector } from 'react-redux';

import { loadRecord } from '../../services/records/index.js';
import { selectRecord } from '../../store/index.js';
import { useLoader } from '../common/useLoader.js';

const loadClient = id => loadRecord('clients', id);

export const useClient = id => {
  const client = useSelector(state => selectRecord(state, 'clients', id));
  const status = useLoader(loadClient, id, client === undefined);
  return { client: client ?? null, ...status };
};
