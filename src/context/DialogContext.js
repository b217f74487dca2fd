import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/** Returns DialogProvider's `{confirm, choose, showAlert}`. */
export const useDialog = () => useContext(DialogContext);
