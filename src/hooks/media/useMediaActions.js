import {
  readMedia,
  saveLogo,
  savePrintedPhoto,
} from '../../services/media/index.js';
import { useAccountActions } from '../common/useAccountActions.js';

const ACTIONS = { readMedia, saveLogo, savePrintedPhoto };

export const useMediaActions = () => useAccountActions(ACTIONS);
