import { getPaperFormat, getTemplate } from '@chalkbill/core';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { getPageFormatOption } from '../../config/pageFormats.js';
import { useSnackbar } from '../../context/index.js';
import { listMediaIds, renderHtml } from '../../services/pdf/index.js';
import { useDocumentActions } from '../documents/useDocumentActions.js';
import { useExportGate } from './useExportGate.js';
import { useFormatters } from '../common/useFormatters.js';
import { useMediaRecords } from '../media/useMediaRecords.js';
import { usePaidGate } from '../billing/usePaidGate.js';
import { useProfile } from '../profile/useProfile.js';
import { useProfileActions } from '../profile/useProfileActions.js';

/**
 * The live page and its template and paper. A Draft keeps an unlocked template;
 * on any other document the choice applies only to what goes out from here.
 */
export const usePreview = ({ document, state, sourceEstimate }) => {
  const profile = useProfile();
  const { locale, region } = useFormatters();
  const { updateDocument } = useDocumentActions();
  const { updateProfile } = useProfileActions();
  const { isTemplateLocked } = useExportGate();
  const { ensureAccess } = usePaidGate();
  const { showSnackbar, showError } = useSnackbar();
  const { mediaById } = useMediaRecords(listMediaIds(document));
  const defaultPaperFormat = getPaperFormat(profile, region);
  const [selectedTemplateId, setSelectedTemplateId] = useState(null);
  const [paperFormat, setPaperFormat] = useState(defaultPaperFormat);
  const [isMobile, setIsMobile] = useState(false);

  const { id: templateId, name: templateName } = getTemplate(
    selectedTemplateId ?? document.templateId,
  );
  const format = isMobile ? 'mobile' : paperFormat;
  const isLocked = isTemplateLocked(templateId);

  const html = useMemo(
    () =>
      renderHtml({
        document: { ...document, templateId },
        media: Object.values(mediaById),
        format,
        locale,
        sourceEstimate,
      }),
    [document, format, locale, mediaById, sourceEstimate, templateId],
  );

  const saveTemplate = useEffectEvent(() => {
    if (state.status === 'Draft') {
      updateDocument(document.id, { templateId }).catch(showError);
    }
  });

  // An effect, because a purchase can unlock the template after it is selected.
  useEffect(() => {
    if (selectedTemplateId !== null && !isLocked) {
      saveTemplate();
    }
  }, [isLocked, selectedTemplateId]);

  const saveDefaults = async () => {
    await updateProfile({
      defaultTemplateId: templateId,
      ...(paperFormat !== defaultPaperFormat && { paperFormat }),
    });
    const paperName = getPageFormatOption(paperFormat).label;
    showSnackbar({
      message: `New documents will use ${templateName} on ${paperName}`,
    });
  };

  return {
    html,
    format,
    printOptions: { templateId, paperFormat, isMobile },
    isLocked,
    isDefault:
      templateId === profile.defaultTemplateId &&
      paperFormat === defaultPaperFormat,
    isTemplateLocked,
    selectTemplate: setSelectedTemplateId,
    selectFormat: selectedFormat => {
      setIsMobile(selectedFormat === 'mobile');
      if (selectedFormat !== 'mobile') {
        setPaperFormat(selectedFormat);
      }
    },
    unlockTemplate: () => ensureAccess('template'),
    makeDefault: () => saveDefaults().catch(showError),
  };
};
