import { createContext, useContext } from 'react';

export const ConfirmContext = createContext(null);

/** `confirm({ title, message, lines?, confirmLabel, cancelLabel?, danger? })` gives true or false. */
export const useConfirm = () => useContext(ConfirmContext);
