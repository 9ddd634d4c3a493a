// Takes the text of a race result, and shows what was read from it before anything is filled in.
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { reviewRaceResult } from '../../domain/race/resultReview.js';
import TextField from '../fields/TextField.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Banner from '../kit/Banner.js';
import Sheet from '../kit/Sheet.js';
import ResultPreview from './ResultPreview.js';

const EXAMPLE = 'Running 1   00:04:52\n1000m SkiErg   00:04:31\n…';
const NO_CLIPBOARD = 'Nothing came from the clipboard. Copy your result, or paste it in the box.';

// A sheet hears of its owner's state a moment late, which would undo each key, so the box keeps its own text.
export default function PasteResultSheet({ visible, onApply, onClose }) {
  const [text, setText] = useState('');
  const [pasteCount, setPasteCount] = useState(0);
  const [clipboardError, setClipboardError] = useState(null);
  const { result, notes, error } = text.trim() ? reviewRaceResult(text) : {};

  function change(next) {
    setClipboardError(null);
    setText(next);
  }

  async function paste() {
    // A browser rejects when reading is not allowed, where a phone gives no text.
    const copied = await getStringAsync().catch(() => '');
    Keyboard.dismiss();
    if (!copied.trim()) return setClipboardError(NO_CLIPBOARD);
    change(copied);
    return setPasteCount(pasteCount + 1);
  }

  function apply() {
    onApply(result);
    change('');
    onClose();
  }

  const footer = result ? (
    <AppButton label="Use these times" onPress={apply} />
  ) : (
    <AppButton icon="clipboard" label="Paste from clipboard" onPress={paste} />
  );

  return (
    <Sheet title="Paste a race result" {...{ visible, footer, onClose }}>
      {!result && (
        <AppText variant="small" tone="secondary">
          Open your result page, select all and copy. Text lifted from a screenshot works too. Only
          the times are kept.
        </AppText>
      )}
      <TextField
        key={pasteCount}
        label="Result text"
        hideLabel
        multiline
        autoCorrect={false}
        autoCapitalize="none"
        spellCheck={false}
        placeholder={EXAMPLE}
        defaultValue={text}
        onChange={change}
        error={clipboardError ?? error}
        inputStyle={styles.box}
      />
      {notes?.length > 0 && <Banner title="Check before you use it" detail={notes.join(' ')} />}
      {result && <ResultPreview result={result} />}
    </Sheet>
  );
}

// What was read matters more than what was pasted.
const styles = StyleSheet.create({ box: { maxHeight: 96 } });
