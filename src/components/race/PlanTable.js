// Every leg of a race plan, with how to hold its station time.
import { STATIONS } from '../../data/race.js';
import { describeRhythm, describeShare } from '../../domain/raceDay/planWording.js';
import { formatDuration } from '../../utils/durations.js';
import ListCard from '../kit/ListCard.js';
import TimesRow, { TimesHeading } from './TimesRow.js';

const COLUMNS = [
  { title: 'Run', width: 38 },
  { title: 'Station', width: 46 },
  { title: 'Clock', width: 64 },
];

export default function PlanTable({ plan }) {
  return (
    <ListCard label="Splits">
      <TimesHeading columns={COLUMNS} />
      {plan.legs.map((leg) => (
        <TimesRow
          key={leg.station}
          metric={leg.station}
          name={STATIONS[leg.station].short}
          columns={COLUMNS}
          cells={[
            { value: formatDuration(leg.runSec) },
            { value: formatDuration(leg.stationSec) },
            { value: formatDuration(leg.clockSec), tone: 'accent', weight: 'bold' },
          ]}
          notes={[
            describeRhythm(leg, plan),
            ...(plan.pair ? [describeShare(leg.station, plan.pair)] : []),
          ]}
        />
      ))}
    </ListCard>
  );
}
