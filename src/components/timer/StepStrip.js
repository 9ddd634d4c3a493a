// The workout as a strip, with a mark for each piece of work: done, in hand or to come.
import uniqBy from 'lodash/uniqBy.js';
import { StyleSheet, View } from 'react-native';
import { Colors, Radius } from '../../constants/theme.js';
import { isRacePurpose } from '../../domain/scoreboard/efforts.js';
import { isRaceLeg, targetSecOf } from '../../domain/timer/simulation.js';

const MOST_APART = 40;
const USUAL_SEC = 240;

export default function StepStrip({ timing: { workout, steps, progress } }) {
  const ownerOf = (step) => (step.part.group?.kind === 'amrap' ? step.part : step);
  const marks = uniqBy(
    steps.filter(({ sets }) => sets),
    ownerOf,
  );
  const inHand = ownerOf(steps.slice(progress.index).find(({ sets }) => sets));
  const place = marks.findIndex((step) => ownerOf(step) === inHand);
  const isRace = isRacePurpose(workout.session.purpose);

  return (
    <View aria-hidden style={[styles.strip, marks.length <= MOST_APART && styles.apart]}>
      {marks.map(({ sets: [set] }, index) => (
        <View
          key={index}
          style={[
            styles.mark,
            isRace && { flex: targetSecOf(set) ?? USUAL_SEC },
            isRace && isRaceLeg(set) && set.exerciseId !== 'run' && styles.station,
            index < place && styles.done,
            index === place && styles.inHand,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: 16, flexDirection: 'row', alignItems: 'center' },
  apart: { gap: 3 },
  mark: { flex: 1, height: 7, borderRadius: Radius.pill, backgroundColor: Colors.edgeStrong },
  station: { height: 16, borderRadius: 5 },
  done: { backgroundColor: Colors.accentFill },
  inHand: { backgroundColor: Colors.text },
});
