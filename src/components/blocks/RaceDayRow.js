// Race day in a calendar list.
import { DIVISIONS } from '../../data/race.js';
import { useProfile } from '../../hooks/useRecords.js';
import DayRow from './DayRow.js';

const LOOK = { icon: 'flag', tone: 'behind' };

export default function RaceDayRow({ day }) {
  const { label } = DIVISIONS[useProfile().division];
  return <DayRow tone="behind" day={day} look={LOOK} title="Race day" detail={label} />;
}
