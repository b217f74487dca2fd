import isEqual from 'fast-deep-equal';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import {
  cloneEditorValues,
  createEditorInput,
  discardUnsavedDraft,
  isBlankDraft,
  toEditorValues,
} from '../../services/editor/index.js';
import { useAccountActions } from '../common/useAccountActions.js';
import { useDraftReview } from './useDraftReview.js';
import { useEditorForm } from './useEditorForm.js';
import { useFormatters } from '../common/useFormatters.js';

const ACTIONS = { discardUnsavedDraft };

/**
 * Holds the Editor's form and keeps it on the phone while it differs from
 * `storedDocument`, which is null until the first save.
 */
export const useEditorDraft = ({ storedDocument, unsavedInput }) => {
  const { initialInput, saveInput, clearInput } = unsavedInput;
  const { locale } = useFormatters();
  const actions = useAccountActions(ACTIONS);
  // The version that the form was filled from, and the values of the stored one.
  const [initialBaseline] = useState(() => ({
    document: initialInput?.document ?? storedDocument,
    values: storedDocument && toEditorValues(storedDocument, { locale }),
  }));
  const baselineRef = useRef(initialBaseline);
  const isDiscardedRef = useRef(false);
  const form = useEditorForm(initialInput?.values ?? initialBaseline.values);
  const currentDocument = storedDocument ?? initialBaseline.document;
  const { review, updateReview } = useDraftReview(currentDocument);
  const [isRestored, setIsRestored] = useState(
    Boolean(initialInput && storedDocument),
  );
  const { getValues, reset, subscribe } = form;

  const hasUnsavedChanges = () =>
    !isEqual(getValues(), baselineRef.current.values);

  const buildKeptInput = () => {
    const input = createEditorInput({
      document: baselineRef.current.document,
      values: cloneEditorValues(getValues()),
    });
    const shouldKeep =
      !isDiscardedRef.current && hasUnsavedChanges() && !isBlankDraft(input);
    return shouldKeep ? input : null;
  };

  const persistInput = () => saveInput(buildKeptInput());

  const setBaseline = document => {
    const values = toEditorValues(document, { locale });
    baselineRef.current = { document, values };
    setIsRestored(false);
    return values;
  };

  const loadDocument = document => {
    const values = setBaseline(document);
    if (hasUnsavedChanges()) {
      reset(values);
    }
    return clearInput();
  };

  const handleInputChange = useEffectEvent(persistInput);
  const handleStoredChange = useEffectEvent(document => {
    const isNewVersion = document && document !== baselineRef.current.document;
    if (isNewVersion && !hasUnsavedChanges()) {
      loadDocument(document);
    }
  });

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: () => handleInputChange(),
      }),
    [subscribe],
  );
  // On mount, removes the stored input of a draft that is still blank.
  useEffect(() => handleInputChange(), []);
  useEffect(() => handleStoredChange(storedDocument), [storedDocument]);

  return {
    form,
    document: currentDocument,
    review,
    updateReview,
    isStored: Boolean(storedDocument),
    isRestored,
    isDeleted: !storedDocument && baselineRef.current.document.number !== '',
    hasUnsavedChanges,

    hasKeptInput: () => buildKeptInput() !== null,

    discardChanges: () => loadDocument(storedDocument),

    /** Removes a draft that is not stored, with its job's files. */
    discardDraft: async () => {
      await actions.discardUnsavedDraft(initialBaseline.document.id);
      isDiscardedRef.current = true;
      await clearInput();
    },

    /**
     * The baseline's version vector lets sync see an edit from another phone as
     * concurrent, so that phone can restore it.
     */
    buildDocument: parsedFields => {
      const { document } = baselineRef.current;
      const { currency, clientId, clientSnapshot } = getValues();
      return {
        ...(storedDocument ?? document),
        ...parsedFields,
        versionVector: document.versionVector ?? {},
        currency,
        clientId,
        clientSnapshot: { ...clientSnapshot },
      };
    },

    /** Text typed since `submittedValues` were read stays in the form, unsaved. */
    markSaved: async (savedDocument, submittedValues) => {
      if (isEqual(getValues(), submittedValues)) {
        await loadDocument(savedDocument);
      } else {
        setBaseline(savedDocument);
        persistInput();
      }
    },
  };
};
