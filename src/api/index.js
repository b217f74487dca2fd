export { createAuthApi } from './authApi.js';
export { createFirebaseServices } from './createFirebaseServices.js';
export { createFunctionsApi } from './functionsApi.js';
