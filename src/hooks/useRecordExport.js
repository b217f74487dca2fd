import { readAllRecords } from '../services/records/index.js';
import { useAccountActions } from './useAccountActions.js';

const ACTIONS = { readAllRecords };

export const useRecordExport = () => useAccountActions(ACTIONS);
