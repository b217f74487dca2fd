export { selectEmailAttemptStatus } from './emailAttempt.js';
export { emailDocument } from './emailDocument.js';
export * from './emailEdits.js';
export { getEmailInputKey } from './localNames.js';
export { answerPriceQuestion, selectPriceQuestions } from './priceQuestions.js';
export { recordSend, recordShare } from './recordDelivery.js';
export { shareDocument } from './shareDocument.js';
