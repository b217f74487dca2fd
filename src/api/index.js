export { createAuthApi } from './authApi.js';
export { createFirebaseServices } from './createFirebaseServices.js';
