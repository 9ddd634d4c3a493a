// A race plan at a glance: its strip, and how to start.
import meanBy from 'lodash/meanBy.js';
import { describeStart } from '../../domain/raceDay/planWording.js';
import { useUnits } from '../../hooks/useRecords.js';
import Sentence from '../kit/Sentence.js';
import RaceStrip from '../scoreboard/RaceStrip.js';

export default function PlanSummary({ plan }) {
  const units = useUnits();
  const stations = Object.fromEntries(plan.legs.map((leg) => [leg.station, leg.stationSec]));
  return (
    <>
      <RaceStrip splits={{ ...stations, run1k: meanBy(plan.legs, 'runSec') }} />
      <Sentence words={describeStart(plan, units)} />
    </>
  );
}
