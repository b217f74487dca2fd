export { UserFacingError } from './UserFacingError.js';
