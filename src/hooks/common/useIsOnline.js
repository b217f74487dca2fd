import { useSelector } from 'react-redux';

import { selectIsOnline } from '../../store/index.js';

export const useIsOnline = () => useSelector(selectIsOnline);
