import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { radii, spacing, useTheme } from '../../theme/index.js';
import Icon from '../atoms/Icon.js';
import Text from '../atoms/Text.js';
import Touchable from '../atoms/Touchable.js';

const ACTION_WIDTH = 84;

const ignorePress = () => {};

const SwipeAction = ({ action, onPress }) => {
  const { color, tint } = useTheme().tones[action.tone ?? 'primary'];

  return (
    <Touchable
      onPress={onPress}
      style={[styles.action, { backgroundColor: tint }]}
    >
      <Icon name={action.icon} style={{ color }} />
      <Text
        variant="tag"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ color }}
      >
        {action.label}
      </Text>
    </Touchable>
  );
};

/**
 * Reveals `actions` on a left swipe. `children` is a function whose argument,
 * spread last on the row's touchable, offers the same actions to screen readers.
 * A change of `recyclingKey` closes a row that a list reuses for another item.
 */
const SwipeRow = ({ actions, recyclingKey, children, style }) => {
  const swipeableRef = useRef(null);
  const [isRevealed, setIsRevealed] = useState(false);
  // Swipeable rebuilds its gestures when one of these changes.
  const handleOpen = useCallback(() => setIsRevealed(true), []);
  const handleClose = useCallback(() => setIsRevealed(false), []);

  const previousKeyRef = useRef(recyclingKey);
  useEffect(() => {
    if (isRevealed && previousKeyRef.current !== recyclingKey) {
      swipeableRef.current.reset();
      setIsRevealed(false);
    }
    previousKeyRef.current = recyclingKey;
  }, [isRevealed, recyclingKey]);

  const runAction = action => {
    swipeableRef.current.close();
    action.onPress();
  };

  // The buttons mount only while revealed, so they cannot take focus unseen.
  const renderActions = () => (
    <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {isRevealed &&
        actions.map(action => (
          <SwipeAction
            key={action.label}
            action={action}
            onPress={() => runAction(action)}
          />
        ))}
    </View>
  );

  const rowProps = {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      runAction(actions.find(({ label }) => label === nativeEvent.actionName)),
    // Ending a swipe, or tapping to close it, must not also open the row.
    ...(isRevealed && { onPress: ignorePress, onLongPress: ignorePress }),
  };

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      rightThreshold={ACTION_WIDTH / 2}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={handleOpen}
      onSwipeableWillOpen={handleOpen}
      onSwipeableClose={handleClose}
      containerStyle={style}
    >
      {children(rowProps)}
    </Swipeable>
  );
};

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.sm, paddingStart: spacing.sm },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
  },
});

export default SwipeRow;
