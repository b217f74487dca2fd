import { useEffect, useRef, useState } from 'react';
import {
  NavigationContext,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { ANIMATION_DURATION_MS } from '../../theme/index.js';
import Overlay from './Overlay.js';
import SheetPanel from './SheetPanel.js';

/**
 * A modal bottom sheet. Its children mount when it opens. While another route
 * covers its screen it is hidden and keeps its state.
 */
const Sheet = ({
  visible,
  scroll = true,
  onClose,
  title,
  subtitle,
  children,
}) => {
  const navigation = useNavigation();
  const isScreenFocused = useIsFocused();
  const [isMounted, setIsMounted] = useState(visible);
  if (visible && !isMounted) {
    setIsMounted(true);
  }
  // Owners clear their data on close; the exit animation shows the last content.
  const lastContentRef = useRef(null);
  const content = visible
    ? { title, subtitle, children }
    : lastContentRef.current;

  useEffect(() => {
    lastContentRef.current = content;
  });

  useEffect(() => {
    if (visible) {
      return;
    }
    const timer = setTimeout(() => setIsMounted(false), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [visible]);

  if (!isMounted) {
    return null;
  }

  const handleClose = () => onClose();

  return (
    <Overlay active={visible && isScreenFocused} onClose={handleClose}>
      <NavigationContext value={navigation}>
        <SheetPanel
          visible={visible}
          covered={!isScreenFocused}
          scroll={scroll}
          onClose={handleClose}
          {...content}
        />
      </NavigationContext>
    </Overlay>
  );
};

export default Sheet;
