import { useCallback, useMemo, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { ANIMATION_DURATION_MS } from '../../theme/index.js';

const ACTIVE_OFFSET_RANGE = [-10, 10];
const ANIMATION_CONFIG = { duration: ANIMATION_DURATION_MS };

// A released row settles from where its velocity would take it in this time.
const PROJECTION_SECONDS = 0.05;

/**
 * Drags a row left by up to `width`. `isRevealed` is true from the start of a drag
 * until the row has closed. Gesture Handler's Swipeable is not used because it
 * mounts two gestures and six animated views for each row.
 */
export const useSwipeGesture = width => {
  const [isRevealed, setIsRevealed] = useState(false);
  const offset = useSharedValue(0);
  const dragStartOffset = useSharedValue(0);

  const closeRow = useCallback(() => {
    'worklet';
    offset.set(
      withTiming(0, ANIMATION_CONFIG, isFinished => {
        if (isFinished) {
          scheduleOnRN(setIsRevealed, false);
        }
      }),
    );
  }, [offset]);

  const resetRow = useCallback(() => {
    offset.set(0);
    setIsRevealed(false);
  }, [offset]);

  // Memoized, because a new config is sent to the native handler.
  const panConfig = useMemo(
    () => ({
      activeOffsetX: ACTIVE_OFFSET_RANGE,
      onActivate: () => {
        'worklet';
        dragStartOffset.set(offset.get());
        scheduleOnRN(setIsRevealed, true);
      },
      onUpdate: ({ translationX }) => {
        'worklet';
        offset.set(clamp(dragStartOffset.get() + translationX, -width, 0));
      },
      onDeactivate: ({ translationX, velocityX, canceled }) => {
        'worklet';
        const projectedOffset =
          dragStartOffset.get() + translationX + velocityX * PROJECTION_SECONDS;
        if (!canceled && projectedOffset < -width / 2) {
          offset.set(withTiming(-width, ANIMATION_CONFIG));
        } else {
          closeRow();
        }
      },
    }),
    [closeRow, dragStartOffset, offset, width],
  );
  const gesture = usePanGesture(panConfig);

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));

  return { gesture, rowStyle, isRevealed, closeRow, resetRow };
};
