import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders.js';
import Text from '../atoms/Text.js';
import ErrorBoundary from './ErrorBoundary.js';

test('offers a way back to the app after a render error', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let shouldThrow = true;
  const Content = () => {
    if (shouldThrow) {
      throw new Error('Simulated render failure');
    }
    return <Text>Dashboard</Text>;
  };
  renderWithProviders(
    <ErrorBoundary>
      <Content />
    </ErrorBoundary>,
  );

  shouldThrow = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to Chalkbill' }));

  expect(screen.getByText('Dashboard')).toBeOnTheScreen();
});
