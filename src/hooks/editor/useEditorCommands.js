import {
  changeCurrency,
  getOverpaymentWarning,
  listSendProblems,
} from '@chalkbill/core';
import { Keyboard } from 'react-native';

import { getFieldSection } from '../../config/editorSections.js';
import { useDialog, useSnackbar } from '../../context/index.js';
import {
  cloneEditorValues,
  saveEditedDocument,
  toEditorValues,
} from '../../services/editor/index.js';
import { useAccountActions } from '../common/useAccountActions.js';
import { listErrorPaths } from './useEditorForm.js';
import { useFormatters } from '../common/useFormatters.js';

const ACTIONS = { saveEditedDocument };

/** The Editor's operations that need a valid form. Each reveals the first error otherwise. */
export const useEditorCommands = ({
  draft,
  storedView,
  lineActions,
  scrollToTarget,
  confirmEdit,
}) => {
  const { form } = draft;
  const { document: storedDocument, sourceEstimate } = storedView;
  const actions = useAccountActions(ACTIONS);
  const { locale } = useFormatters();
  const { confirm } = useDialog();
  const { showSnackbar, showError } = useSnackbar();

  const revealError = path => {
    const [fieldName, index, lineFieldName] = path.split('.');
    if (fieldName === 'lines' && lineFieldName) {
      lineActions.expandLine(form.getValues(`lines.${index}.id`));
    } else {
      scrollToTarget(getFieldSection(fieldName));
    }
  };

  const readValidDocument = async () => {
    Keyboard.dismiss();
    lineActions.collapseLine();
    let document = null;
    await form.handleSubmit(
      parsedFields => {
        document = draft.buildDocument(parsedFields);
      },
      errors => revealError(listErrorPaths(errors)[0]),
    )();
    return document;
  };

  const checkSendable = document => {
    const problems = listSendProblems(document).map(({ field, message }) => ({
      path: field === 'client' ? 'clientId' : 'lines.root',
      message,
    }));
    problems.forEach(({ path, message }) => form.setError(path, { message }));
    if (problems.length > 0) {
      revealError(problems[0].path);
    }
    return problems.length === 0;
  };

  const confirmOverpayment = async document => {
    const message = getOverpaymentWarning(document, {
      previousDocument: storedDocument,
      sourceEstimate,
      locale,
    });
    return (
      message === null ||
      confirm({
        title: 'Total is below what was paid',
        message,
        confirmLabel: 'Save anyway',
        tone: 'warning',
      })
    );
  };

  /** Resolves to the stored document, or null if an error or the owner stopped the save. */
  const saveDocument = async ({ isSending = false } = {}) => {
    const document = await readValidDocument();
    if (!document || (isSending && !checkSendable(document))) {
      return null;
    }
    if (storedDocument && !draft.hasUnsavedChanges()) {
      return storedDocument;
    }
    const submittedValues = cloneEditorValues(form.getValues());
    if (!(await confirmEdit()) || !(await confirmOverpayment(document))) {
      return null;
    }
    const saved = await actions.saveEditedDocument(document, submittedValues);
    await draft.markSaved(saved, submittedValues);
    return saved;
  };

  return {
    saveDocument,

    changeCurrency: async currency => {
      if (currency === form.getValues('currency')) {
        return;
      }
      const document = await readValidDocument();
      if (!document) {
        showSnackbar({
          message: 'Fix the marked field, then change the currency.',
          tone: 'warning',
        });
        return;
      }
      try {
        const changed = changeCurrency(document, currency, { sourceEstimate });
        form.reset({
          ...toEditorValues(changed, { locale }),
          shouldPrintPhotos: form.getValues('shouldPrintPhotos'),
        });
        showSnackbar({
          message: `Now in ${currency}. Nothing was converted: the figures are the same.`,
          tone: 'info',
        });
      } catch (error) {
        showError(error);
      }
    },
  };
};
