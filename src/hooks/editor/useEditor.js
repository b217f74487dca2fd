import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import useLatestCallback from 'use-latest-callback';

import { ROUTES } from '../../config/routes.js';
import { useSnackbar } from '../../context/index.js';
import { useDocumentActions } from '../documents/useDocumentActions.js';
import { useEditConfirmation } from './useEditConfirmation.js';
import { useEditorCommands } from './useEditorCommands.js';
import { useEditorDraft } from './useEditorDraft.js';
import { useEditorExit } from './useEditorExit.js';
import { useEditorLines } from './useEditorLines.js';
import { useExclusiveRunner } from '../common/useExclusiveRunner.js';
import { useScrollTargets } from './useScrollTargets.js';

/** The Editor's state and actions. Preview, Send, Convert and the menu save first. */
export const useEditor = ({ storedView, unsavedInput }) => {
  const { document: storedDocument, state } = storedView;
  const navigation = useNavigation();
  const { showSnackbar, hideSnackbar, showError } = useSnackbar();
  const { convertEstimate } = useDocumentActions();
  const runTask = useExclusiveRunner();
  const [sheetName, setSheetName] = useState(null);
  const isDraft = (state?.status ?? 'Draft') === 'Draft';

  const scroll = useScrollTargets();
  const draft = useEditorDraft({ storedDocument, unsavedInput });
  const lineList = useEditorLines(draft.form, scroll);
  const confirmEdit = useEditConfirmation(storedDocument);
  const commands = useEditorCommands({
    draft,
    storedView,
    lineActions: lineList.actions,
    scrollToTarget: scroll.scrollToTarget,
    confirmEdit,
  });
  const { exitToDetail } = useEditorExit({
    draft,
    isDraft,
    isSheetOpen: sheetName !== null,
  });

  const { collapseLine } = lineList.actions;
  const openSheet = useCallback(
    name => {
      collapseLine();
      hideSnackbar();
      setSheetName(name);
    },
    [collapseLine, hideSnackbar],
  );

  const runAfterSave = (callback, options) =>
    runTask(async () => {
      // A pending Undo would change the form behind the saved document.
      hideSnackbar();
      const saved = await commands.saveDocument(options);
      if (saved) {
        await callback(saved);
      }
    }).catch(showError);

  const openInvoice = async estimate => {
    const invoice = await convertEstimate(estimate.id);
    navigation.replace(ROUTES.Editor, { documentId: invoice.id });
    showSnackbar({ message: `Converted to ${invoice.number}` });
  };

  // Stable, so that the memoized top bar, footer and sections skip the Editor's renders.
  const saveDraft = useLatestCallback(() =>
    runAfterSave(({ number }) =>
      showSnackbar({ message: `Saved as ${number}` }),
    ),
  );
  const openPreview = useLatestCallback(() =>
    runAfterSave(({ id }) =>
      navigation.navigate(ROUTES.Preview, { documentId: id }),
    ),
  );
  const startSend = useLatestCallback(() =>
    runAfterSave(() => openSheet('send'), { isSending: true }),
  );
  const openMenu = useLatestCallback(() =>
    openSheet(
      draft.isStored && !draft.hasUnsavedChanges() ? 'menu' : 'unsaved',
    ),
  );
  const changeCurrency = useLatestCallback(commands.changeCurrency);

  return {
    draft,
    lineList,
    scroll,
    isDraft,
    sheetName,
    openSheet,
    closeSheet: () => setSheetName(null),
    changeCurrency,
    exitToDetail,
    saveDraft,
    openPreview,
    startSend,
    openMenu,
    saveAndOpenMenu: () => runAfterSave(() => openSheet('menu')),
    convertToInvoice: () => runAfterSave(openInvoice),
  };
};
