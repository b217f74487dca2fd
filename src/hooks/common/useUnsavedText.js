import { useState } from 'react';

import { useUnsavedInput } from './useUnsavedInput.js';

/** Text state that is kept on the phone under `key`, for the latest `documentId` only. */
export const useUnsavedText = (key, documentId) => {
  const { initialInput, saveInput } = useUnsavedInput(key);
  const [text, setText] = useState(
    initialInput?.documentId === documentId ? initialInput.text : '',
  );

  const changeText = nextText => {
    setText(nextText);
    saveInput(nextText === '' ? null : { documentId, text: nextText });
  };

  return [text, changeText];
};
