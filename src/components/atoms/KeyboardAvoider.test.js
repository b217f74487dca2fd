import { DeviceEventEmitter, Keyboard, Platform } from 'react-native';
import { act, render, screen } from '@testing-library/react-native';
import KeyboardAvoider from './KeyboardAvoider.js';

const KEYBOARD_METRICS = { screenX: 0, screenY: 500, width: 390, height: 300 };

const renderWithOpenKeyboard = platform => {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Keyboard, 'metrics').mockReturnValue(KEYBOARD_METRICS);
  render(<KeyboardAvoider bottomInset={24} />);
};

afterEach(() => jest.restoreAllMocks());

test('on Android, reserves the height of a keyboard that is open at mount', () => {
  renderWithOpenKeyboard('android');

  expect(screen.getByTestId('keyboard-spacer')).toHaveStyle({ height: 300 });
});

test.each(['keyboardDidShow', 'keyboardDidHide'])(
  'on Android, %s removes the spacer',
  async eventName => {
    renderWithOpenKeyboard('android');

    await act(async () =>
      DeviceEventEmitter.emit(eventName, { endCoordinates: KEYBOARD_METRICS }),
    );

    expect(screen.queryByTestId('keyboard-spacer')).toBeNull();
  },
);

test('on iOS, renders no spacer', () => {
  renderWithOpenKeyboard('ios');

  expect(screen.queryByTestId('keyboard-spacer')).toBeNull();
});
