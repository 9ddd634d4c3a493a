// Singles or Doubles, then the division, each with the loads it races at.
import { useState } from 'react';
import { DIVISIONS } from '../../data/race.js';
import { describeLoad } from '../../domain/race/standards.js';
import OptionCard from '../fields/OptionCard.js';
import Segments from '../fields/Segments.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';

const FORMATS = { singles: 'Singles', doubles: 'Doubles' };
const LOAD_NAMES = {
  sledPush: 'Push',
  sledPull: 'pull',
  farmersCarry: 'carry',
  sandbagLunge: 'sandbag',
  wallBall: 'wall ball',
};

const formatOf = (division) => (DIVISIONS[division]?.doubles ? 'doubles' : 'singles');

// No-break spaces keep each load on one line with its name.
const describeLoads = (options) =>
  Object.entries(LOAD_NAMES)
    .map(([code, name]) => `${name} ${describeLoad(code, options)}`.replaceAll(' ', '\u00a0'))
    .join(', ');

export default function DivisionPicker({ value, weightUnit, error, onChange }) {
  const [browsing, setBrowsing] = useState('singles');
  const format = value ? formatOf(value) : browsing;

  // A choice that is no longer in sight must not be saved.
  function chooseFormat(next) {
    setBrowsing(next);
    if (next !== format) onChange(null);
  }

  return (
    <Column gap="sm">
      <Segments
        label="Division"
        choices={FORMATS}
        value={format}
        onChange={chooseFormat}
        error={error}
      />
      <Column role="radiogroup" aria-label={`${FORMATS[format]} divisions`} gap="sm">
        {Object.keys(DIVISIONS)
          .filter((division) => formatOf(division) === format)
          .map((division) => (
            <OptionCard
              key={division}
              title={DIVISIONS[division].label}
              detail={describeLoads({ division, weightUnit })}
              selected={division === value}
              onPress={() => onChange(division)}
            />
          ))}
      </Column>
      <AppText variant="caption" tone="secondary">
        Sled loads include the sled.
      </AppText>
    </Column>
  );
}
