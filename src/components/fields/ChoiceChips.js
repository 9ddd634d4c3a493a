// One choice among several, as chips. `choices` maps each value to its label. Other props go to their row.
import Chip from '../kit/Chip.js';
import Row from '../kit/Row.js';

export default function ChoiceChips({ label, choices, value, onChange, ...row }) {
  return (
    <Row wrap role="radiogroup" aria-label={label} {...row}>
      {Object.entries(choices).map(([choice, text]) => (
        <Chip
          key={choice}
          label={text}
          selected={choice === value}
          onPress={() => onChange(choice)}
        />
      ))}
    </Row>
  );
}
