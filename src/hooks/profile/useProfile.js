import { useSelector } from 'react-redux';

import { selectProfile } from '../../store/index.js';

export const useProfile = () => useSelector(selectProfile);
