import { screen } from '@testing-library/react-native';
import {
  captureRequestUrl,
  renderWelcomeScreen,
} from './test/native/renderEntry.js';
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
