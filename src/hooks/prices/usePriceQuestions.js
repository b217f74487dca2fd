import { useSelector } from 'react-redux';

import { useSnackbar } from '../../context/index.js';
import {
  answerPriceQuestion,
  selectPriceQuestions,
} from '../../services/sending/index.js';
import { useAccountActions } from '../common/useAccountActions.js';

const ACTIONS = { answerPriceQuestion };

/** The lines that a document was sent with at a price other than the price book's. */
export const usePriceQuestions = documentId => {
  const actions = useAccountActions(ACTIONS);
  const { showError } = useSnackbar();

  return {
    questions: useSelector(state => selectPriceQuestions(state, documentId)),
    answerQuestion: (question, answer) =>
      actions
        .answerPriceQuestion(documentId, question, answer)
        .catch(showError),
  };
};
