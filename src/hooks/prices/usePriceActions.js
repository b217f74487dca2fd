import {
  deletePrice,
  listPrices,
  readPrice,
  savePrice,
  savePrices,
} from '../../services/prices/index.js';
import { useAccountActions } from '../common/useAccountActions.js';

const ACTIONS = { deletePrice, listPrices, readPrice, savePrice, savePrices };

export const usePriceActions = () => useAccountActions(ACTIONS);
