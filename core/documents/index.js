export { listDocumentActions, listSendProblems } from './actions.js';
export { createSentEntry, isDraft } from './activity.js';
export { changeCurrency } from './changeCurrency.js';
export { convertEstimate } from './conversion.js';
export {
  deriveInvoiceId,
  isUntouchedConversion,
} from './conversionIdentity.js';
export { describeActivity } from './describeActivity.js';
export {
  createClient,
  createDocument,
  createLine,
  createProfile,
  duplicateDocument,
} from './factories.js';
export {
  hasBalanceDue,
  isOverdue,
  listLabels,
  matchesStatus,
} from './labels.js';
export {
  assignNumber,
  formatDocumentNumber,
  takeNextNumber,
} from './numbering.js';
export {
  correctPayment,
  markReceived,
  recordPayment,
  recordRefund,
  undoReceived,
  withdrawPayment,
} from './payments.js';
export {
  cacheContentHash,
  getContentHash,
  getPrintedVersion,
} from './printedVersion.js';
export {
  applyLiveSnapshots,
  createClientSnapshot,
  freezeSnapshots,
  hasOutdatedPaymentDetails,
} from './snapshots.js';
export { deriveDocumentState } from './state.js';
export { summarizeDocument } from './summary.js';
export { getDocumentTitle } from './title.js';
export {
  markAccepted,
  markDeclined,
  markReminded,
  markSent,
  undoVoid,
  updateSnapshots,
  voidInvoice,
} from './transitions.js';
export {
  describeDeletion,
  getEditWarning,
  getOverpaymentWarning,
} from './warnings.js';
