import {
  captureRequestUrl,
  renderWelcomeScreen,
} from './test/native/renderEntry.js';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { getAuth, signInWithEmailAndPassword, signOut } from 'firebase/auth';
import { setItem } from 'react-native-sensitive-info';
import './index.js';

const consoleError = jest.spyOn(console, 'error');

beforeEach(renderWelcomeScreen);

test('renders the Welcome screen with no console error', () => {
  expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  expect(consoleError).not.toHaveBeenCalled();
});

test('signs in with FIREBASE_API_KEY', async () => {
  expect(await captureRequestUrl('Continue')).toBe(
    'https://identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=test-key',
  );
});

test('calls functions at FUNCTIONS_ORIGIN', async () => {
  expect(await captureRequestUrl('Email me a code')).toBe(
    'https://functions.example.test/requestCode',
  );
});

describe('after signing in', () => {
  beforeEach(async () => {
    const replies = [
      {
        localId: 'ann',
        idToken: 'id-token',
        refreshToken: 'refresh-token',
        expiresIn: '3600',
      },
      { users: [{ localId: 'ann', email: 'ann@example.test' }] },
    ];
    replies.forEach(reply =>
      fetch.mockResolvedValueOnce({ ok: true, json: async () => reply }),
    );
    await act(() =>
      signInWithEmailAndPassword(getAuth(), 'ann@example.test', 'password'),
    );
  });

  afterEach(async () => {
    await act(() => signOut(getAuth()));
    createAsyncStorage('chalkbill').values.clear();
  });

  test('keeps the session in the secure store', () => {
    expect(setItem).toHaveBeenCalledWith(
      'firebase:authUser:test-key:[DEFAULT]',
      expect.stringContaining('refresh-token'),
      expect.anything(),
    );
  });

  test('opens the account with no console error', async () => {
    expect(
      await screen.findByRole('button', { name: /sign out/i }),
    ).toBeOnTheScreen();
    expect(consoleError).not.toHaveBeenCalled();
  });
});
