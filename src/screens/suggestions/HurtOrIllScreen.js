// Rest days, or a while without some movements. It asks what the athlete needs, and never diagnoses.
import { useState } from 'react';
import SafetyNote from '../../components/chat/SafetyNote.js';
import ChipsField from '../../components/fields/ChipsField.js';
import Segments from '../../components/fields/Segments.js';
import ChangePreview from '../../components/suggestions/ChangePreview.js';
import { MOVEMENTS } from '../../data/vocabulary.js';
import { safetyAdvice } from '../../domain/health/safety.js';
import { suggestionOf } from '../../domain/suggestions/suggestions.js';
import { usePreviewedTraining } from '../../hooks/useSuggestions.js';
import { addDays, formatDay } from '../../utils/days.js';

const NEEDS = { rest: 'Rest', avoid: 'Train around it' };
const LENGTHS = {
  rest: { 1: '1', 2: '2', 3: '3', 5: '5', 7: '7', 14: '14' },
  avoid: { 3: '3', 7: '7', 14: '14', 28: '28' },
};
const ADVICE = [
  'Stop what hurts, and see a professional if it is sharp, getting worse or lasts. For chest pain, fainting, palpitations or trouble breathing, ',
  'get medical help now',
  '.',
];

export default function HurtOrIllScreen() {
  const previewed = usePreviewedTraining();
  const { today } = previewed.training;
  const suggestion = suggestionOf('harm', previewed.training) ?? { kind: 'harm', notes: [] };
  const warning = suggestion.notes.map(safetyAdvice).find(Boolean);
  const [need, setNeed] = useState('rest');
  const [days, setDays] = useState({ rest: '3', avoid: '7' });
  const [movements, setMovements] = useState([]);

  const to = addDays(today, days[need] - 1);
  const rests = need === 'rest';
  const lacksChoice = !rests && movements.length === 0;
  const words = {
    heading: 'What do you need?',
    reason: ADVICE,
    assurance: rests
      ? 'Nothing has to be made up, and race day stays as it is.'
      : `Everything after ${formatDay(to)} stays as it is.`,
    noChange: lacksChoice
      ? 'Choose the movements to stay off.'
      : `Nothing planned up to ${formatDay(to)} is affected.`,
  };
  const intent = { type: need, from: today, to, movements };

  return (
    <ChangePreview title="Hurt or ill" {...{ words, intent, suggestion, previewed }}>
      {warning && <SafetyNote text={warning} />}
      {!warning && (
        <Segments label="What you need" hideLabel choices={NEEDS} value={need} onChange={setNeed} />
      )}
      {!rests && (
        <ChipsField
          label="Movements to avoid"
          choices={MOVEMENTS}
          values={movements}
          onChange={setMovements}
        />
      )}
      <Segments
        label={`Days, from today to ${formatDay(to)}`}
        choices={LENGTHS[need]}
        value={days[need]}
        onChange={(count) => setDays({ ...days, [need]: count })}
      />
    </ChangePreview>
  );
}
