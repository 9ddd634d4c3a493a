// The outline's shape: a bar a week, or a bar a day when a few weeks would show no shape at all.
import sumBy from 'lodash/sumBy.js';
import { View } from 'react-native';
import { daysBetween, listDays } from '../../utils/days.js';
import VolumeStrip from '../blocks/VolumeStrip.js';

const FEW_WEEKS = 3;

function inDays(days) {
  const first = days[0].date;
  return listDays(first, daysBetween(first, days.at(-1).date) + 1).map((day) => ({
    phase: days.findLast(({ date }) => date <= day).phase,
    days: days.filter(({ date }) => date === day),
  }));
}

export default function OutlineStrip({ weeks, height, isLit = () => true }) {
  const spans = weeks.length > FEW_WEEKS ? weeks : inDays(weeks.flatMap(({ days }) => days));
  const bars = spans.map(({ phase, days }) => ({
    phase,
    minutes: sumBy(days, 'minutes'),
    lit: days.length > 0 && days.every(isLit),
  }));
  return (
    <View aria-hidden>
      <VolumeStrip weeks={bars} height={height} />
    </View>
  );
}
