// The outline's shape: a bar a week, or a bar a day when a few weeks would show no shape at all.
import sumBy from 'lodash/sumBy.js';
import { View } from 'react-native';
import { daysBetween, listDays } from '../../utils/days.js';
import VolumeStrip from '../blocks/VolumeStrip.js';

const FEW_WEEKS = 3;

function inDays(entries) {
  const first = entries[0].date;
  return listDays(first, daysBetween(first, entries.at(-1).date) + 1).map((day) => ({
    phase: entries.findLast(({ date }) => date <= day).phase,
    entries: entries.filter(({ date }) => date === day),
  }));
}

export default function OutlineStrip({ weeks, isLit = () => true }) {
  const spans = weeks.length > FEW_WEEKS ? weeks : inDays(weeks.flatMap(({ entries }) => entries));
  const bars = spans.map(({ phase, entries }) => ({
    phase,
    minutes: sumBy(entries, 'minutes'),
    lit: entries.some(isLit),
  }));
  return (
    <View aria-hidden>
      <VolumeStrip weeks={bars} />
    </View>
  );
}
