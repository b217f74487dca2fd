import { runTransaction, selectLocalValue } from '../../store/index.js';
import { setLocalValue } from '../records/index.js';
import { getPriceQuestionsName } from './localNames.js';

const NO_QUESTIONS = [];

export const selectPriceQuestions = (state, documentId) =>
  selectLocalValue(state, getPriceQuestionsName(documentId)) ?? NO_QUESTIONS;

/** `questions` come from core's `learnPrices`. */
export const storePriceQuestions = (documentId, questions) =>
  setLocalValue(
    getPriceQuestionsName(documentId),
    questions.map(({ price, proposedUnitPrice }) => ({
      priceId: price.id,
      description: price.description,
      currency: price.currency,
      unitPrice: price.unitPrice,
      proposedUnitPrice,
    })),
  );

/** A price that was deleted after the question arose stays deleted. */
export const answerPriceQuestion = (documentId, question, { shouldUpdate }) =>
  runTransaction(async transaction => {
    const price = await transaction.findLiveRecord('prices', question.priceId);
    if (shouldUpdate && price) {
      await transaction.saveRecord('prices', {
        ...price,
        unitPrice: question.proposedUnitPrice,
      });
    }
    const name = getPriceQuestionsName(documentId);
    const remaining = (transaction.getLocal(name) ?? []).filter(
      ({ priceId }) => priceId !== question.priceId,
    );
    transaction.setLocal(name, remaining.length > 0 ? remaining : null);
  });
