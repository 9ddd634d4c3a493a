// The workout as a strip, with a mark for each piece of work: done, in hand or to come.
import uniqBy from 'lodash/uniqBy.js';
import { StyleSheet, View } from 'react-native';
import { Colors, Radius } from '../../constants/theme.js';
import { isRacePurpose } from '../../domain/scoreboard/efforts.js';
import { isRaceLeg, targetSecOf } from '../../domain/timer/simulation.js';

const MOST_APART = 40;
const USUAL_SEC = 240;

function Mark({ width, tall, done, inHand }) {
  return (
    <View
      style={[
        styles.mark,
        { flex: width },
        tall && styles.station,
        done && styles.done,
        inHand && styles.inHand,
      ]}
    />
  );
}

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
        <Mark
          key={index}
          width={isRace ? (targetSecOf(set) ?? USUAL_SEC) : 1}
          tall={isRace && isRaceLeg(set) && set.exerciseId !== 'run'}
          done={index < place}
          inHand={index === place}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: 16, flexDirection: 'row', alignItems: 'center' },
  apart: { gap: 3 },
  mark: { height: 7, borderRadius: Radius.pill, backgroundColor: Colors.edgeStrong },
  station: { height: 16, borderRadius: 5 },
  done: { backgroundColor: Colors.accentFill },
  inHand: { backgroundColor: Colors.text },
});
