// The shape of the block that the current answers would give.
import max from 'lodash/max.js';
import sortBy from 'lodash/sortBy.js';
import sumBy from 'lodash/sumBy.js';
import { inWeeks } from '../../domain/generation/progress.js';
import { usualWeekOf } from '../../domain/generation/usualWeek.js';
import { workName } from '../../domain/scoreboard/wording.js';
import { useUnits } from '../../hooks/useRecords.js';
import { formatDay, formatDayRange } from '../../utils/days.js';
import { formatMinutes } from '../../utils/durations.js';
import { formatDistance } from '../../utils/units.js';
import { countOf, listOf } from '../../utils/words.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import Column from '../kit/Column.js';
import Icon from '../kit/Icon.js';
import Row from '../kit/Row.js';
import OutlineStrip from './OutlineStrip.js';
import UsualWeek from './UsualWeek.js';

function pointsOf({ options, slots, generation }, { weeks, distanceUnit }) {
  const peakRunM = max(weeks.map(({ days }) => sumBy(days, 'runM')));
  const running = peakRunM ? `, ${formatDistance(peakRunM, distanceUnit, 0)} of running` : '';
  const gaps = options.gaps.slice(0, 2).map(({ metric }) => workName(metric));
  const tapers = slots.some(({ phase }) => phase === 'taper');
  const replaced = sumBy(generation.openings, ({ replaces }) => replaces.length);
  return Object.entries({
    'trending-up': `Peak week: ${formatMinutes(max(weeks.map((week) => week.minutes)))}${running}`,
    // A chosen emphasis, which a race's review fills in, is named beneath.
    locate:
      options.emphasis.length === 0 &&
      gaps.length > 0 &&
      `Biggest ${gaps.length > 1 ? 'gaps' : 'gap'}: ${listOf(gaps)}`,
    flag: tapers && `Tapers for your race on ${formatDay(options.raceDate)}`,
    'swap-horizontal':
      replaced > 0 && `Replaces ${countOf(replaced, 'session')}, none past or logged`,
  }).filter(([, point]) => point);
}

export default function OutlinePreview({ outline }) {
  const { distanceUnit } = useUnits();
  const days = sortBy([...outline.slots, ...outline.commitments], 'date');
  const weeks = inWeeks(outline.options, days);
  const usualWeek = usualWeekOf(weeks);
  return (
    <Card gap="md" label="Outline">
      <Row spread wrap align="baseline">
        <AppText variant="figure">{countOf(days.length, 'session')}</AppText>
        <AppText variant="small" tone="secondary">
          {formatDayRange(days[0].date, days.at(-1).date)}
        </AppText>
      </Row>
      <OutlineStrip weeks={weeks} height={44} />
      <Column gap="xs">
        {pointsOf(outline, { weeks, distanceUnit }).map(([icon, point]) => (
          <Row key={icon}>
            <Icon name={icon} size={16} tone="accent" />
            <AppText variant="small" tone="secondary" grow>
              {point}
            </AppText>
          </Row>
        ))}
      </Column>
      {usualWeek && <UsualWeek week={usualWeek} />}
    </Card>
  );
}
