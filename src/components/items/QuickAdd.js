// A typed line or a pasted workout, shown as the work it would become before it is added.
// `date` and `division` are the session's, and `units` are those that the text was begun in.
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Size } from '../../constants/theme.js';
import { replaceLine } from '../../domain/parsing/lines.js';
import { readQuickAdd } from '../../domain/parsing/quickAdd.js';
import { put } from '../../domain/records/changes.js';
import { TOO_MANY_ITEMS } from '../../domain/records/limits.js';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useAthleteFacts } from '../../hooks/useGeneration.js';
import { usePause } from '../../hooks/usePause.js';
import { useLibrary } from '../../hooks/useRecords.js';
import { useSave } from '../../hooks/useSave.js';
import { useStores } from '../../hooks/useStores.js';
import { useRaiseTapShield } from '../../hooks/useTapShield.js';
import TextField from '../fields/TextField.js';
import AppButton from '../kit/AppButton.js';
import Column from '../kit/Column.js';
import TextButton from '../kit/TextButton.js';
import ReadingPreview from '../reading/ReadingPreview.js';

// A longer preview ends out of sight of the field's own button.
const MOST_IN_VIEW = 3;

function QuickAddField({ text, room, onChange, onAdd, ...athlete }) {
  const options = { ...athlete, library: useLibrary() };
  const { now } = useStores();
  const save = useSave();
  const raiseShield = useRaiseTapShield();
  const adding = useRef(false);
  const [focused, setFocused] = useState(false);
  const { paused } = usePause(text);
  // The key is drawn first, and the reading follows it.
  const shown = useAfterPaint(text);
  const reading = shown.trim() ? readQuickAdd(shown, options) : null;
  const errorOf = ({ items, error }) => (items.length > room ? TOO_MANY_ITEMS : error);
  const error = reading && errorOf(reading);

  async function add() {
    const read = readQuickAdd(text, { ...options, now: now() });
    if (adding.current || errorOf(read)) return;
    adding.current = true;
    raiseShield();
    const changes = read.newExercises.map(({ exercise }) => put('exercises', exercise));
    if (changes.length === 0 || (await save(changes))) onAdd(read);
    adding.current = false;
    raiseShield();
  }

  return (
    <Column gap="sm">
      <TextField
        hideLabel
        multiline
        icon="flash"
        label="Quick add"
        placeholder="Type or paste: 5x1k run @4:30"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={error}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onChange={onChange}
        inputStyle={styles.line}
        trailing={reading && !error ? <TextButton label="Add" onPress={add} /> : null}
      />
      {reading && !error ? (
        <ReadingPreview
          reading={reading}
          unfinishedLine={focused && !paused ? shown.trimEnd().split('\n').length : null}
          onFix={(line, written) => onChange(replaceLine(text, line, written))}
        />
      ) : null}
      {reading?.items.length > MOST_IN_VIEW && !error ? (
        <AppButton kind="secondary" label={`Add these ${reading.items.length}`} onPress={add} />
      ) : null}
    </Column>
  );
}

const PlanningField = (props) => <QuickAddField {...props} facts={useAthleteFacts()} />;

// A log takes no pace from a zone, which would record a result that nobody measured.
export default function QuickAdd({ logged, ...props }) {
  return logged ? <QuickAddField {...props} /> : <PlanningField {...props} />;
}

const styles = StyleSheet.create({ line: { minHeight: Size.touch } });
