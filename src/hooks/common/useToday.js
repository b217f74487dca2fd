import { useSelector } from 'react-redux';

import { selectToday } from '../../store/index.js';

export const useToday = () => useSelector(selectToday);
