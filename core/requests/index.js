export {
  checkAccountRequestSchema,
  confirmEmailRequestSchema,
  deleteAccountRequestSchema,
  requestCodeRequestSchema,
  verifyCodeRequestSchema,
} from './accountRequests.js';
export { getBase64Length } from './base64.js';
export {
  emailMessageSchema,
  sendDocumentRequestSchema,
} from './sendDocumentRequest.js';
export {
  AUDIO_EXTENSIONS,
  transcribeRequestSchema,
} from './transcribeRequest.js';
export {
  MAX_RECEIPT_LENGTH,
  verifyPurchaseRequestSchema,
} from './verifyPurchaseRequest.js';
