// Asks before something that is hard to take back.
import AppButton from './AppButton.js';
import AppText from './AppText.js';
import Sheet from './Sheet.js';

export default function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  kind = 'danger',
  disabled,
  onConfirm,
  children,
  ...sheet
}) {
  const footer = (
    <>
      <AppButton kind={kind} label={confirmLabel} disabled={disabled} onPress={onConfirm} />
      <AppButton kind="secondary" label={cancelLabel} onPress={sheet.onClose} />
    </>
  );
  return (
    <Sheet footer={footer} {...sheet}>
      <AppText tone="secondary">{message}</AppText>
      {children}
    </Sheet>
  );
}
