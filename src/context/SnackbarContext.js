import { createContext, useContext } from 'react';

export const SnackbarContext = createContext(null);

/** Returns SnackbarProvider's `{showSnackbar, showError}`. */
export const useSnackbar = () => useContext(SnackbarContext);
