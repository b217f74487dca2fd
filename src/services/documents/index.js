export * from './activity.js';
export * from './copyDocument.js';
export {
  loadDocument,
  readDocument,
  readDocumentContext,
} from './documentContext.js';
export {
  EMPTY_REVIEW,
  selectDraftReview,
  updateDraftReview,
} from './draftReviews.js';
export * from './markSent.js';
export * from './saveDocument.js';
