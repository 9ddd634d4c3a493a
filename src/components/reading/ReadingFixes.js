// The lines of a reading that need a look, and the exercises that it would add to the library.
// `onFix(line, text)` writes the line of that number another way.
import sortBy from 'lodash/sortBy.js';
import unionBy from 'lodash/unionBy.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Size } from '../../constants/theme.js';
import { useRaiseTapShield } from '../../hooks/useTapShield.js';
import TextField from '../fields/TextField.js';
import Banner from '../kit/Banner.js';
import Chip from '../kit/Chip.js';
import Row from '../kit/Row.js';

function Choices({ choices, line, wording = (label) => label, onFix }) {
  const raiseShield = useRaiseTapShield();
  if (choices.length === 0) return null;
  return (
    <Row wrap>
      {choices.map(({ label, text }) => (
        <Chip
          key={label}
          label={wording(label)}
          onPress={() => {
            raiseShield();
            onFix(line, text);
          }}
        />
      ))}
    </Row>
  );
}

export default function ReadingFixes({ reading: { unread, newExercises }, onFix }) {
  // The line being retyped keeps its field once it reads, so the keyboard stays.
  const [retyped, setRetyped] = useState(null);
  const lines = sortBy(unionBy(unread, retyped ? [retyped] : [], 'line'), 'line');

  function retype(line, typed) {
    const text = typed.replace(/[\r\n]+/g, ' ');
    setRetyped({ line, text, choices: [] });
    onFix(line, text);
  }

  function answer(line, text) {
    setRetyped(null);
    onFix(line, text);
  }

  return (
    <>
      {lines.map(({ line, text, reason, choices }) => (
        <Banner
          key={line}
          tone={reason ? 'behind' : 'ahead'}
          icon={reason ? 'alert-circle' : 'checkmark-circle'}
          title={reason ?? 'That reads now'}
        >
          <Choices choices={choices} line={line} onFix={answer} />
          <TextField
            hideLabel
            multiline
            blurOnSubmit
            label={`Line ${line}`}
            hint={reason && 'Change it here, or leave it to be kept in the notes.'}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="done"
            value={retyped?.line === line ? retyped.text : text}
            onChange={(typed) => retype(line, typed)}
            onBlur={() => setRetyped(null)}
            inputStyle={styles.line}
          />
        </Banner>
      ))}
      {newExercises.map(({ exercise, line, choices }) => (
        <Banner
          key={exercise.id}
          tone="accent"
          icon="add"
          title={`New exercise: ${exercise.name}`}
          detail="It will be added to your library."
        >
          <Choices choices={choices} line={line} wording={(name) => `Use ${name}`} onFix={answer} />
        </Banner>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ line: { minHeight: Size.touch } });
