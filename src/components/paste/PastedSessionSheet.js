// One session of a pasted plan: its text to correct, over what is read from it.
import { useState } from 'react';
import { replaceLine } from '../../domain/parsing/lines.js';
import { formatDay } from '../../utils/days.js';
import TextField from '../fields/TextField.js';
import ReadingPreview from '../reading/ReadingPreview.js';
import AppButton from '../kit/AppButton.js';
import Sheet from '../kit/Sheet.js';

// A sheet hears of its owner's state late, which would undo each key, so the box keeps its own text.
function Body({ row, twins, onChange }) {
  const [text, setText] = useState(row.text);

  function change(next) {
    setText(next);
    onChange(next);
  }

  return (
    <>
      <TextField
        multiline
        label="As pasted"
        hint={twins > 1 && `${twins} sessions have this text, and change together.`}
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={row.problem}
        onChange={change}
      />
      <ReadingPreview
        reading={{ ...row.reading, notes: row.session.notes.split('\n').filter(Boolean) }}
        onFix={(line, fixed) => change(replaceLine(text, line, fixed))}
      />
    </>
  );
}

export default function PastedSessionSheet({ row, twins, onChange, onClose }) {
  const { title, date } = row.session;
  return (
    <Sheet
      visible
      tall
      title={`${formatDay(date)} · ${title}`}
      footer={<AppButton label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <Body {...{ row, twins, onChange }} />
    </Sheet>
  );
}
