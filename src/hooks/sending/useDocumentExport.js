import { shareDocument } from '../../services/sending/index.js';
import { useAccountActions } from '../common/useAccountActions.js';
import { useExportGate } from './useExportGate.js';
import { usePaidGate } from '../billing/usePaidGate.js';

const ACTIONS = { shareDocument };

export const useDocumentExport = () => {
  const actions = useAccountActions(ACTIONS);
  const { authorizeExport } = useExportGate();
  const { recordExport } = usePaidGate();

  return {
    /** Runs `shareDocument` within the allowance. A failed print or a cancel costs nothing. */
    exportDocument: async options => {
      const templateId = await authorizeExport(options.templateId);
      if (templateId === null) {
        return { result: 'cancelled', printedVersion: null };
      }
      const share = await actions.shareDocument({ ...options, templateId });
      if (share.result !== 'cancelled') {
        await recordExport();
      }
      return share;
    },
  };
};
