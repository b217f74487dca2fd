export * from './activity.js';
export * from './copyDocument.js';
export {
  loadDocument,
  readDocument,
  readDocumentContext,
} from './documentContext.js';
export * from './markSent.js';
export * from './saveDocument.js';
