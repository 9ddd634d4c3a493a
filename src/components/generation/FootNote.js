// The small line under a screen's main action.
import AppText from '../kit/AppText.js';

export default function FootNote({ warns, children }) {
  return (
    <AppText variant="caption" tone={warns ? 'behind' : 'secondary'} align="center">
      {children}
    </AppText>
  );
}
