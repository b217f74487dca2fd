import {
  deletePrice,
  listPrices,
  savePrice,
  savePrices,
} from '../services/prices/index.js';
import { useAccountActions } from './useAccountActions.js';

const ACTIONS = { deletePrice, listPrices, savePrice, savePrices };

export const usePriceActions = () => useAccountActions(ACTIONS);
