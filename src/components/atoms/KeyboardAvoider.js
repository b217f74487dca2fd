import { useEffect, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Platform, View } from 'react-native';

const KEYBOARD_EVENTS = ['keyboardDidShow', 'keyboardDidHide'];

// KeyboardAvoidingView reacts only to events, and Android emits none when focus
// moves to a newly mounted input while the keyboard stays open.
const getInitialKeyboardHeight = () =>
  Platform.OS === 'android' ? Keyboard.metrics()?.height ?? 0 : 0;

/**
 * Keeps `children` above the keyboard, which may cover their `bottomInset`.
 * Edge-to-edge Android does not resize the window, so both platforms use padding.
 */
const KeyboardAvoider = ({ bottomInset, children, style }) => {
  const [spacerHeight, setSpacerHeight] = useState(getInitialKeyboardHeight);

  useEffect(() => {
    const subscriptions = KEYBOARD_EVENTS.map(eventName =>
      Keyboard.addListener(eventName, () => setSpacerHeight(0)),
    );
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={style}
    >
      {children}
      {spacerHeight > 0 && (
        <View testID="keyboard-spacer" style={{ height: spacerHeight }} />
      )}
    </KeyboardAvoidingView>
  );
};

export default KeyboardAvoider;
