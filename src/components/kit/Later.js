// Draws its children once the first screenful has been shown. For what starts below the fold.
import { useDeferredValue } from 'react';

export default function Later({ children }) {
  return useDeferredValue(true, false) ? children : null;
}
