import {
  deleteClient,
  listClients,
  saveClient,
  saveClients,
} from '../../services/clients/index.js';
import { useAccountActions } from '../common/useAccountActions.js';

const ACTIONS = { deleteClient, listClients, saveClient, saveClients };

export const useClientActions = () => useAccountActions(ACTIONS);
