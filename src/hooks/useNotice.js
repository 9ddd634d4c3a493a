// Snackbars.
import { createContext, use } from 'react';

export const NoticeContext = createContext(null);

/** Gives `notify({ message, tone, icon, action: { label, onPress } })`. */
export const useNotice = () => use(NoticeContext);

/** Gives `showFailure(error)`, for an error whose message is meant for the athlete. */
export function useShowFailure() {
  const notify = useNotice();
  return ({ message }) => notify({ message, tone: 'error' });
}
