// What the athlete has to train with, and what they must stay off.
import { useState } from 'react';
import { EQUIPMENT, MOVEMENTS } from '../../data/vocabulary.js';
import ChipsField from '../fields/ChipsField.js';
import Segments from '../fields/Segments.js';

const ALL_KIT = Object.keys(EQUIPMENT);
const AMOUNTS = { all: 'Full gym', some: 'Some kit', none: 'No kit' };

export default function LimitsFields({ equipment, avoid, onChange }) {
  const amount = { 0: 'none', [ALL_KIT.length]: 'all' }[equipment.length] ?? 'some';
  const [isPicking, setPicking] = useState(amount === 'some');
  const shown = isPicking ? 'some' : amount;

  function choose(chosen) {
    setPicking(chosen === 'some');
    if (chosen !== 'some') onChange({ equipment: chosen === 'all' ? ALL_KIT : [] });
  }

  return (
    <>
      <Segments
        label="Equipment"
        hint={shown !== 'all' && 'A station you have no kit for gets a substitute.'}
        choices={AMOUNTS}
        value={shown}
        onChange={choose}
      />
      {shown === 'some' && (
        <ChipsField
          label="Equipment you have"
          choices={EQUIPMENT}
          values={equipment}
          onChange={(values) => onChange({ equipment: values })}
        />
      )}
      <ChipsField
        label="Movements to avoid"
        choices={MOVEMENTS}
        values={avoid}
        onChange={(values) => onChange({ avoid: values })}
      />
    </>
  );
}
