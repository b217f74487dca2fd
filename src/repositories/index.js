export {
  eraseAccountData,
  openAccountRepository,
} from './accountRepository.js';
export { splitIntoBatches, yieldToEventLoop } from './batches.js';
export { createDeviceRepository } from './deviceRepository.js';
export {
  INDEXED_COLLECTIONS,
  createSearchText,
  listJobFileIds,
  sortInIndexOrder,
} from './indexDefinitions.js';
export { createMutex } from './mutex.js';
export { isLiveRecord } from './records.js';
export { createStorageError } from './storageErrors.js';
export { MAX_TRANSACTION_RECORDS } from './transaction.js';
