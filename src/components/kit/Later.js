// Draws its children once the first screenful has been shown. For what starts below the fold.
import { Children } from 'react';
import { useAfterPaint } from '../../hooks/useAfterPaint';

/** In a list that crosses the fold, only the children `after` that many wait. */
export default function Later({ after = 0, children }) {
  const all = Children.toArray(children);
  return useAfterPaint(true, false) ? all : all.slice(0, after);
}
