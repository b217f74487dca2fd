import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';
import { screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders.js';
import Text from '../atoms/Text.js';
import Sheet from './Sheet.js';

const Page = sheetProps => (
  <>
    <Text>Page content</Text>
    <Sheet title="Send" {...sheetProps}>
      <Text>Sheet content</Text>
    </Sheet>
  </>
);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

test('an open sheet hides the page from screen readers', () => {
  renderWithProviders(<Page visible />);

  expect(screen.getByText('Sheet content')).toBeOnTheScreen();
  expect(screen.queryByText('Page content')).toBeNull();
});

test('closing the sheet exposes the page again', () => {
  renderWithProviders(<Page visible />);

  screen.rerender(<Page visible={false} />);

  expect(screen.getByText('Page content')).toBeOnTheScreen();
  expect(screen.queryByText('Sheet content')).toBeNull();
});

test('reopening during the exit animation mounts the content again', () => {
  const onMount = jest.fn();
  const Content = () => useEffect(onMount, []);
  const createSheet = visible => (
    <Sheet title="Send" visible={visible}>
      <Content />
    </Sheet>
  );
  renderWithProviders(createSheet(true));
  screen.rerender(createSheet(false));

  screen.rerender(createSheet(true));

  expect(onMount).toHaveBeenCalledTimes(2);
});

test("Android's back button closes the sheet instead of the screen", () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  const onClose = jest.fn();
  renderWithProviders(<Page visible={false} onClose={onClose} />);
  screen.rerender(<Page visible onClose={onClose} />);

  const [, handleBackPress] = addEventListener.mock.lastCall;

  expect(handleBackPress()).toBe(true);
  expect(onClose).toHaveBeenCalledTimes(1);
});
