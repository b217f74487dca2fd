export { deleteAccount, eraseAccount } from './deleteAccount.js';
export * from './signIn.js';
export { signOut } from './signOut.js';
export * from './startSession.js';
