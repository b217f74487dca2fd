import { StyleSheet } from 'react-native';

const TEXT_HOST_TYPES = ['Text', 'TextInput'];
const KEYPAD_INPUT_MODES = ['decimal', 'numeric', 'tel'];

// Each predicate matches a host element that works in react-native-web only.
const VIOLATIONS = {
  'has a string child outside Text': ({ type, children }) =>
    !TEXT_HOST_TYPES.includes(type) &&
    children.some(child => typeof child === 'string'),
  'combines adjustsFontSizeToFit with lineHeight': ({ props }) =>
    props.adjustsFontSizeToFit && StyleSheet.flatten(props.style).lineHeight,
  'has a keypad with no return key': ({ props }) =>
    KEYPAD_INPUT_MODES.includes(props.inputMode) &&
    !(props.returnKeyType ?? props.enterKeyHint),
  'grows with its text but has scrollEnabled': ({ props }) =>
    props.multiline &&
    props.scrollEnabled !== false &&
    !StyleSheet.flatten(props.style).height,
  'has caretHidden, which disables the Paste menu': ({ props }) =>
    props.caretHidden,
};

const listHostElements = nodes =>
  nodes
    .filter(node => typeof node !== 'string')
    .map(node => ({ ...node, children: node.children ?? [] }))
    .flatMap(element => [element, ...listHostElements(element.children)]);

/** `tree` is the result of the renderer's toJSON. */
export const listNativeViolations = tree =>
  listHostElements([tree].flat()).flatMap(element =>
    Object.entries(VIOLATIONS)
      .filter(([, matchesElement]) => matchesElement(element))
      .map(([description]) => `${element.type} ${description}`),
  );
