import { useEffect, useMemo, useState } from 'react';
import { getErrorMessage } from '../../config/errorMessages.js';
import { SnackbarContext } from '../../context/index.js';
import Snackbar from './Snackbar.js';

const SHORT_DURATION_MS = 4000;
const LONG_DURATION_MS = 10000;

const getDurationMs = ({ action, tone }) =>
  action || tone === 'danger' ? LONG_DURATION_MS : SHORT_DURATION_MS;

/** Shows one snackbar at a time; a new one replaces the current one. */
const SnackbarProvider = ({ children }) => {
  const [notice, setNotice] = useState(null);
  const [footerHeight, setFooterHeight] = useState(0);

  const snackbarApi = useMemo(
    () => ({
      showSnackbar: ({ message, tone = 'success', action }) =>
        setNotice({ message, tone, action }),
      hideSnackbar: () => setNotice(null),
      showError: error =>
        setNotice({ message: getErrorMessage(error), tone: 'danger' }),
      setFooterHeight,
    }),
    [],
  );

  useEffect(() => {
    if (notice) {
      const timer = setTimeout(() => setNotice(null), getDurationMs(notice));
      return () => clearTimeout(timer);
    }
  }, [notice]);

  const handleActionPress = () => {
    setNotice(null);
    notice.action.onPress();
  };

  return (
    <SnackbarContext value={snackbarApi}>
      {children}
      <Snackbar
        notice={notice}
        footerHeight={footerHeight}
        onActionPress={handleActionPress}
      />
    </SnackbarContext>
  );
};

export default SnackbarProvider;
