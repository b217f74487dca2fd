import { getUnsavedInputName } from '../records/index.js';

const PURPOSES = ['document', 'reminder', 'receipt'];

export const getEmailInputKey = ({ documentId, purpose }) =>
  `email/${documentId}/${purpose}`;

export const getEmailAttemptName = ({ documentId, purpose }) =>
  `emailAttempt/${documentId}/${purpose}`;

export const getPriceQuestionsName = documentId =>
  `priceQuestions/${documentId}`;

/** Lists every local value that sending may keep for a document. */
export const listSendingLocalNames = documentId => [
  getPriceQuestionsName(documentId),
  ...PURPOSES.flatMap(purpose => [
    getUnsavedInputName(getEmailInputKey({ documentId, purpose })),
    getEmailAttemptName({ documentId, purpose }),
  ]),
];
