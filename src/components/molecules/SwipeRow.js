import { useEffect, useEffectEvent } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { radii, spacing, useTheme } from '../../theme/index.js';
import Icon from '../atoms/Icon.js';
import Text from '../atoms/Text.js';
import Touchable from '../atoms/Touchable.js';
import { useSwipeGesture } from './useSwipeGesture.js';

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
  const actionsWidth = actions.length * ACTION_WIDTH;
  const { gesture, rowStyle, isRevealed, closeRow, resetRow } =
    useSwipeGesture(actionsWidth);

  const handleRecycle = useEffectEvent(() => {
    if (isRevealed) {
      resetRow();
    }
  });
  useEffect(() => handleRecycle(), [recyclingKey]);

  const runAction = action => {
    closeRow();
    action.onPress();
  };

  const rowProps = {
    accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
    onAccessibilityAction: ({ nativeEvent }) =>
      runAction(actions.find(({ label }) => label === nativeEvent.actionName)),
    // Ending a swipe must not also open the row.
    ...(isRevealed && { onPress: ignorePress, onLongPress: ignorePress }),
  };

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={[styles.container, style]}>
        {isRevealed && (
          <View style={[styles.actions, { width: actionsWidth }]}>
            {actions.map(action => (
              <SwipeAction
                key={action.label}
                action={action}
                onPress={() => runAction(action)}
              />
            ))}
          </View>
        )}
        <Animated.View style={rowStyle}>
          {children(rowProps)}
          {isRevealed && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={() => closeRow()}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  actions: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingStart: spacing.sm,
  },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.card,
  },
});

export default SwipeRow;
