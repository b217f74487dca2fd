import { shallowEqual, useSelector } from 'react-redux';

import { selectRecentClients } from '../../store/index.js';

export const useRecentClients = count =>
  useSelector(state => selectRecentClients(state, count), shallowEqual);
