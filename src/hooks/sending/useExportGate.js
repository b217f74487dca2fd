import { DEFAULT_TEMPLATE_ID, getTemplate } from '@chalkbill/core';

import { useDialog } from '../../context/index.js';
import { useAllowance } from '../billing/useAllowance.js';
import { usePaidGate } from '../billing/usePaidGate.js';

/** The free tier's limits on a send or export: the count, and premium templates. */
export const useExportGate = () => {
  const { isPro, remainingExports } = useAllowance();
  const { ensureAccess } = usePaidGate();
  const { choose } = useDialog();

  const isTemplateLocked = templateId =>
    getTemplate(templateId).premium && !isPro;

  const chooseAllowedTemplate = async lockedTemplateId => {
    const basicName = getTemplate(DEFAULT_TEMPLATE_ID).name;
    const choice = await choose({
      title: `${getTemplate(lockedTemplateId).name} is a Pro template`,
      message: `Get Pro to use it, or use ${basicName} this time. Your document stays as it is.`,
      icon: 'lock-closed-outline',
      options: [
        { label: 'Get Pro', value: 'upgrade' },
        { label: `Use ${basicName}`, value: 'basic', variant: 'secondary' },
      ],
    });
    if (choice === 'upgrade' && (await ensureAccess('template'))) {
      return lockedTemplateId;
    }
    return choice === 'basic' ? DEFAULT_TEMPLATE_ID : null;
  };

  return {
    isTemplateLocked,

    /** Resolves to the template to print in, or null if the owner backs out. */
    authorizeExport: async templateId => {
      if (remainingExports > 0 && isTemplateLocked(templateId)) {
        return chooseAllowedTemplate(templateId);
      }
      return (await ensureAccess('export')) ? templateId : null;
    },
  };
};
