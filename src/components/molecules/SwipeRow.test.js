import { fireEvent, screen } from '@testing-library/react-native';
import { renderWithProviders } from '../../../test/support/renderWithProviders.js';
import Touchable from '../atoms/Touchable.js';
import SwipeRow from './SwipeRow.js';

test('a screen reader runs an action without a swipe', () => {
  const onPress = jest.fn();
  renderWithProviders(
    <SwipeRow actions={[{ label: 'Delete', icon: 'trash-outline', onPress }]}>
      {rowProps => <Touchable label="INV-0001" {...rowProps} />}
    </SwipeRow>,
  );

  fireEvent(screen.getByLabelText('INV-0001'), 'accessibilityAction', {
    nativeEvent: { actionName: 'Delete' },
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});
