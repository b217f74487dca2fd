import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/** Returns DialogProvider's `{confirm, choose}`. */
export const useDialog = () => useContext(DialogContext);
