// What surrounds every input: its label above, and its error or hint beneath.
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import FieldError from './FieldError.js';

export default function Field({ label, hideLabel, error, hint, grow, style, children }) {
  return (
    <Column gap="xs" grow={grow} style={style}>
      {!hideLabel && (
        <AppText variant="small" tone="secondary">
          {label}
        </AppText>
      )}
      {children}
      {error ? <FieldError>{error}</FieldError> : null}
      {hint && !error ? (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </Column>
  );
}
