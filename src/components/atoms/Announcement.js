import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Text from './Text.js';

/** Text that a screen reader speaks as soon as it appears or changes. */
const Announcement = ({ message, ...textProps }) => {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <Text role="alert" {...textProps}>
      {message}
    </Text>
  );
};

export default Announcement;
