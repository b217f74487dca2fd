import { useEffect, useRef, useState } from 'react';
import {
  NavigationContext,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { ANIMATION_DURATION_MS } from '../../theme/index.js';
import Overlay from './Overlay.js';
import SheetPanel from './SheetPanel.js';

const useOpenCount = visible => {
  const [wasVisible, setWasVisible] = useState(visible);
  const [openCount, setOpenCount] = useState(0);
  if (visible !== wasVisible) {
    setWasVisible(visible);
    setOpenCount(visible ? openCount + 1 : openCount);
  }
  return openCount;
};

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
  // Each opening gets a new panel: one that is closing can ignore snapToIndex.
  const openCount = useOpenCount(visible);
  // Owners clear their data on close; the exit animation shows the last content.
  const lastContentRef = useRef(null);
  const content = visible
    ? { title, subtitle, children }
    : lastContentRef.current;
  const [closedContent, setClosedContent] = useState(null);
  const isClosing = !visible && content !== closedContent;

  useEffect(() => {
    lastContentRef.current = content;
  });

  useEffect(() => {
    if (isClosing) {
      const timer = setTimeout(
        () => setClosedContent(lastContentRef.current),
        ANIMATION_DURATION_MS,
      );
      return () => clearTimeout(timer);
    }
  }, [isClosing]);

  if (!visible && !isClosing) {
    return null;
  }

  const handleClose = () => onClose();

  return (
    <Overlay active={visible && isScreenFocused} onClose={handleClose}>
      <NavigationContext value={navigation}>
        <SheetPanel
          key={openCount}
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
