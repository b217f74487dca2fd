import { useContext, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { useSnackbar } from '../../context/index.js';
import HardwareBackHandler from '../atoms/HardwareBackHandler.js';
import { OverlayContext } from './OverlayHost.js';

/** Renders its children in OverlayHost. Only an `active` overlay takes input. */
const Overlay = ({ active = true, onClose, children }) => {
  const id = useId();
  const { setOverlay, removeOverlay } = useContext(OverlayContext);
  const { hideSnackbar } = useSnackbar();

  // An earlier snackbar would cover the overlay's buttons.
  useLayoutEffect(() => {
    hideSnackbar();
  }, [hideSnackbar]);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => removeOverlay(id);
  }, [id, removeOverlay]);

  // A layout effect updates controlled inputs in the same frame as a keystroke.
  useLayoutEffect(() => {
    setOverlay(id, { active, element: children });
  }, [active, children, id, setOverlay]);

  return active && <HardwareBackHandler onBack={onClose} />;
};

export default Overlay;
