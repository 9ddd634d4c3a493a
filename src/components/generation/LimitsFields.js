// What the athlete has to train with, and what they must stay off.
import { EQUIPMENT, MOVEMENTS } from '../../data/vocabulary.js';
import ChipsField from './ChipsField.js';

export default function LimitsFields({ equipment, avoid, onChange }) {
  return (
    <>
      <ChipsField
        label="Equipment you have"
        hint="A station you have no kit for gets a substitute."
        choices={EQUIPMENT}
        values={equipment}
        onChange={(values) => onChange({ equipment: values })}
      />
      <ChipsField
        label="Movements to avoid"
        choices={MOVEMENTS}
        values={avoid}
        onChange={(values) => onChange({ avoid: values })}
      />
    </>
  );
}
