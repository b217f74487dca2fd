/** An error whose `message` is written for the user and may be displayed as is. */
export class UserFacingError extends Error {
  constructor(code, message, { cause, details = null } = {}) {
    super(message, cause === undefined ? undefined : { cause });
    this.name = 'UserFacingError';
    this.code = code;
    this.details = details;
  }
}
