// Makes the volume strip one slider, because 26 bars are each too narrow for a thumb.
import clamp from 'lodash/clamp.js';
import { useRef } from 'react';
import { View } from 'react-native';
import { formatMinutes } from '../../utils/durations.js';
import { feelChoice } from '../kit/haptics.js';

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS = new Map([
  ['increment', 1],
  ['ArrowRight', 1],
  ['decrement', -1],
  ['ArrowLeft', -1],
]);

export default function WeekScrubber({ weeks, onPick, children }) {
  const width = useRef(1);
  const current = Math.max(1, weeks.findIndex((week) => week.lit) + 1);
  const within = (weekNumber) => clamp(weekNumber, 1, weeks.length);
  const weekUnder = ({ nativeEvent }) =>
    within(Math.ceil((nativeEvent.locationX / width.current) * weeks.length));

  function pick(weekNumber) {
    feelChoice();
    onPick(weekNumber);
  }
  const step = (name) => STEPS.has(name) && pick(within(current + STEPS.get(name)));

  return (
    <View
      accessible
      tabIndex={0}
      role="slider"
      aria-label="Jump to a week"
      aria-valuemin={1}
      aria-valuemax={weeks.length}
      aria-valuenow={current}
      aria-valuetext={`Week ${current} of ${weeks.length}, ${formatMinutes(weeks[current - 1].minutes)}`}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      onKeyDown={({ nativeEvent }) => step(nativeEvent.key)}
      onLayout={({ nativeEvent }) => {
        width.current = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => pick(weekUnder(event))}
      onResponderMove={(event) => weekUnder(event) !== current && pick(weekUnder(event))}
    >
      {children}
    </View>
  );
}
