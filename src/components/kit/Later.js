// Draws its children once the first screenful has been shown. For what starts below the fold.
import { useAfterPaint } from '../../hooks/useAfterPaint';

export default function Later({ children }) {
  return useAfterPaint(true, false) ? children : null;
}
