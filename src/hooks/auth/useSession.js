import { useSelector } from 'react-redux';

import { selectSession } from '../../store/index.js';

export const useSession = () => useSelector(selectSession);
