export { closeAdmin, getAdmin } from './admin.js';
export { createBusiness, grantPro, seedRecords } from './business.js';
export { listEmails, readAttachment, readCode, waitForEmail } from './inbox.js';
export { readPdf, readPdfText, renderPdfPages } from './pdf.js';
export {
  callFunction,
  model,
  portOffset,
  ports,
  signInUser,
  urls,
} from './stack.js';
export { createEmailAddress, createUser } from './users.js';
export { waitUntil } from './waitUntil.js';
