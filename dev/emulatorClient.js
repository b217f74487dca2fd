import { FIREBASE_OPTIONS } from './addresses.js';

const post = async (url, body, headers = {}) => {
  const response = await fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.headers.get('Content-Type')?.includes('json')) {
    throw new Error(`POST ${url} returned ${response.status}: ${text}`);
  }
  return JSON.parse(text);
};

/** Signs in to the Auth emulator and calls functions, as any number of users. */
export const createEmulatorClient = urls => {
  const callAuth = (method, body) =>
    post(
      `${urls.auth}/identitytoolkit.googleapis.com/v1/accounts:${method}?key=${FIREBASE_OPTIONS.apiKey}`,
      body,
    );

  const authenticate = async (method, { email, password }) => {
    const { error, localId, idToken } = await callAuth(method, {
      email,
      password,
      returnSecureToken: true,
    });
    if (error) {
      throw Object.assign(
        new Error(`${method} failed for ${email}: ${error.message}`),
        { code: error.message },
      );
    }
    return { uid: localId, email, password, idToken };
  };

  const signInUser = credentials =>
    authenticate('signInWithPassword', credentials);

  // The emulator's signUp reads the clock for `auth_time` before `validSince`, so
  // its token is already revoked when the two straddle a second boundary.
  const signUpUser = async credentials => {
    await authenticate('signUp', credentials);
    return signInUser(credentials);
  };

  /** Rejects with the callable's `code` (such as 'invalid-argument') and `details`. */
  const callFunction = async (name, data = null, user = null) => {
    const { error, result } = await post(
      `${urls.functionsBase}/${name}`,
      { data },
      user ? { Authorization: `Bearer ${user.idToken}` } : {},
    );
    if (error) {
      throw Object.assign(new Error(error.message), {
        code: error.status.toLowerCase().replaceAll('_', '-'),
        details: error.details,
      });
    }
    return result;
  };

  return {
    signUpUser,
    signInUser,
    deleteUser: ({ idToken }) => callAuth('delete', { idToken }),
    callFunction,
  };
};
