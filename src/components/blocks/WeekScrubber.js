// Makes the volume strip one slider, because 26 bars are each too narrow for a thumb.
import clamp from 'lodash/clamp.js';
import { useRef } from 'react';
import { View } from 'react-native';
import { formatMinutes } from '../../utils/durations.js';
import { feelChoice } from '../kit/haptics.js';
import { sliderProps } from '../kit/sliderProps.js';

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
  const slider = sliderProps({
    label: 'Jump to a week',
    max: weeks.length,
    value: current,
    spoken: `Week ${current} of ${weeks.length}, ${formatMinutes(weeks[current - 1].minutes)}`,
    onStep: (by) => pick(within(current + by)),
  });

  return (
    <View
      {...slider}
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
