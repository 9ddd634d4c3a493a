// Snackbars.
import { createContext, use } from 'react';

export const NoticeContext = createContext(null);

/** Gives `notify({ message, tone, icon, action: { label, onPress } })`. */
export const useNotice = () => use(NoticeContext);
