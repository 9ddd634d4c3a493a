// The message being written, with Send, which is Stop while the coach replies.
import { StyleSheet } from 'react-native';
import { Colors, Size, Spacing } from '../../constants/theme.js';
import { ChatInput } from '../../domain/chat/request.js';
import { checkForm } from '../../domain/records/fields.js';
import { LIMITS } from '../../domain/records/limits.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useTapShield } from '../../hooks/useTapShield.js';
import { formatNumber } from '../../utils/numbers.js';
import FieldError from '../fields/FieldError.js';
import TextField from '../fields/TextField.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';

const COUNT_FROM = LIMITS.chatInput * 0.9;

/** `onSend(text, onTaken)` calls back once the message is saved; until then the text stays. */
export default function Composer({ disabled, replying, onSend, onStop }) {
  const { form, change } = useDraft('chat', () => ({ text: '' }));
  const { value: message, errors } = checkForm(ChatInput, form.text);
  const { length } = form.text.trim();
  const canSend = Boolean(message) && !disabled && !replying;
  useTapShield(replying);

  function send() {
    const removeSent = ({ text }) => ({ text: text.replace(form.text, '') });
    if (canSend) onSend(message, () => change(removeSent));
  }

  // Only a browser reports Shift. On a phone, Return starts a new line.
  function onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent;
    if (key !== 'Enter' || shiftKey !== false || isComposing) return;
    event.preventDefault();
    send();
  }

  const action = replying
    ? { icon: 'stop', label: 'Stop', onPress: onStop }
    : { icon: 'arrow-up', label: 'Send', onPress: send, disabled: !canSend };

  return (
    <Column gap="xs" style={styles.bar}>
      <Row gap="md" align="flex-end">
        <TextField
          grow
          hideLabel
          multiline
          label="Message"
          placeholder="Ask, or log a session"
          value={form.text}
          editable={!disabled}
          disabled={disabled}
          onChange={(text) => change({ text })}
          onKeyPress={onKeyPress}
          style={disabled && styles.disabled}
          inputStyle={styles.input}
        />
        <RoundButton {...action} tone="onAccent" style={styles.action} />
      </Row>
      {length > LIMITS.chatInput && (
        <FieldError>
          {errors.form}. This has {formatNumber(length)}.
        </FieldError>
      )}
      {message && length >= COUNT_FROM ? (
        <AppText variant="caption" tone="secondary" tabular>
          {formatNumber(length)} of {formatNumber(LIMITS.chatInput)} characters
        </AppText>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: Spacing.gutter,
    paddingVertical: Spacing.sm + 2,
    backgroundColor: Colors.surface,
  },
  input: { minHeight: Size.touch, maxHeight: 128 },
  disabled: { opacity: 0.5 },
  action: { marginBottom: 2, borderWidth: 0, backgroundColor: Colors.accentFill },
});
