import { fireEvent, render, screen } from '@testing-library/react-native';
import Text from '../atoms/Text.js';
import Collapsible from './Collapsible.js';

const Section = ({ forceExpanded }) => (
  <Collapsible title="Tax" forceExpanded={forceExpanded}>
    <Text>Rate</Text>
  </Collapsible>
);

test('expands when its header is pressed', () => {
  render(<Section />);

  fireEvent.press(screen.getByRole('button', { name: 'Tax', expanded: false }));

  expect(screen.getByText('Rate')).toBeOnTheScreen();
});

test('stays expanded after forceExpanded is cleared', () => {
  render(<Section forceExpanded />);

  screen.rerender(<Section forceExpanded={false} />);

  expect(screen.getByText('Rate')).toBeOnTheScreen();
});
