/* eslint-env jest */
import './hermesGlobals.js';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';

// Firebase leaves its request timers running after a failure.
jest.useFakeTimers();

const rootProviders = new Map();
jest
  .spyOn(AppRegistry, 'registerComponent')
  .mockImplementation((name, getRoot) => rootProviders.set(name, getRoot));

// The preset's mock lacks the event methods that DevSettings.addMenuItem needs.
Object.assign(NativeModules.DevSettings, {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
});

globalThis.fetch = jest.fn(() =>
  Promise.reject(new TypeError('Network request failed')),
);

/** Renders the root that an entry point registered, offline. Import this module before the entry. */
export const renderWelcomeScreen = async () => {
  const Root = rootProviders.get('Chalkbill')();
  render(<Root />);
  await screen.findByLabelText('Email');
};

/** Fills in the Welcome screen, presses `buttonName` and returns the URL that was requested. */
export const captureRequestUrl = async buttonName => {
  fireEvent.changeText(screen.getByLabelText('Email'), 'ann@example.test');
  fireEvent.changeText(
    screen.getByLabelText('Password'),
    'long enough password',
  );
  fireEvent.press(screen.getByRole('button', { name: buttonName }));
  await screen.findAllByText(/offline/i);
  return fetch.mock.calls[0][0];
};
