// Paste a plan's first step: its text, from the clipboard, a file or the keyboard.
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { BLANK_PASTE, MOST_FILE_BYTES, readPlanFile } from '../../domain/blocks/paste/pasteForm.js';
import { PLAN_LIMITS, TOO_LONG } from '../../domain/blocks/paste/readPlan.js';
import { useStores } from '../../hooks/useStores.js';
import { formatNumber } from '../../utils/numbers.js';
import TextField from '../fields/TextField.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import DraftBanner from '../kit/DraftBanner.js';
import ListCard from '../kit/ListCard.js';
import ListRow from '../kit/ListRow.js';
import RoundButton from '../kit/RoundButton.js';
import Screen from '../kit/Screen.js';

const EXAMPLE =
  'Week 1\nMon: 6 km easy run\nWed: Strength\nBack squat 4x5\nSat: 4 rounds 800m run + 25 wall balls\n\nWeek 2\n…';
const NO_CLIPBOARD = 'Nothing came from the clipboard. Copy your plan, or paste it in the box';
const NO_FILE = 'That file could not be opened. Try again, or paste its text';
const LIMIT = `Up to 26 weeks and ${formatNumber(PLAN_LIMITS.characters)} characters.`;

export default function PlanSource({ draft, error, onPreview, onType }) {
  const { pickFiles } = useStores();
  const [problem, setProblem] = useState(null);
  const hasText = Boolean(draft.form.text.trim());

  function take({ error: refusal, ...fields }, next) {
    const reason = refusal ?? (fields.text.length > PLAN_LIMITS.characters ? TOO_LONG : null);
    setProblem(reason);
    if (reason) return;
    draft.change(fields);
    next();
  }

  function preview() {
    Keyboard.dismiss();
    onPreview();
  }

  async function paste() {
    // A browser rejects when reading is not allowed, where a phone gives no text.
    const text = await getStringAsync().catch(() => '');
    take(text.trim() ? { ...BLANK_PASTE, text } : { error: NO_CLIPBOARD }, preview);
  }

  const pick = () =>
    pickFiles({ mostBytes: MOST_FILE_BYTES }).then(
      ([file]) => file && take({ ...BLANK_PASTE, ...readPlanFile(file) }, preview),
      () => setProblem(NO_FILE),
    );

  const footer = hasText ? (
    <AppButton label="Preview" onPress={preview} />
  ) : (
    <AppButton icon="clipboard-outline" label="Paste from clipboard" onPress={paste} />
  );

  return (
    <Screen
      title="Paste a plan"
      footer={footer}
      action={
        hasText && (
          <RoundButton icon="trash-outline" label="Clear the text" onPress={draft.discard} />
        )
      }
    >
      <DraftBanner draft={draft} />
      <AppText tone="secondary">
        A week or a whole plan, as text or a spreadsheet. You preview it first.
      </AppText>
      <TextField
        multiline
        label="Plan"
        placeholder={EXAMPLE}
        autoCapitalize="none"
        autoCorrect={false}
        value={draft.form.text}
        error={problem ?? error}
        hint={LIMIT}
        onChange={(text) => take({ text }, onType)}
        inputStyle={styles.box}
      />
      <ListCard>
        <ListRow
          icon="grid-outline"
          title="Choose a CSV file"
          detail="A grid of weeks and days, or a row for each session"
          onPress={pick}
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({ box: { minHeight: 220, maxHeight: 260 } });
