// The words under a volume strip: each phase under its bars, a key when one would not fit there,
// or week numbers for a block with no phases.
import uniq from 'lodash/uniq.js';
import { StyleSheet, View } from 'react-native';
import { Colors, PhaseTone, Radius, Spacing } from '../../constants/theme.js';
import { PHASES } from '../../data/vocabulary.js';
import { runsOf } from '../../utils/runs.js';
import AppText from '../kit/AppText.js';
import Row from '../kit/Row.js';

// How much of the narrowest strip one letter of a label takes.
const LETTER_SHARE = 1 / 50;

const spansOf = (labels) =>
  runsOf(labels, Object.is).map((run) => ({ label: run[0], length: run.length }));

const phaseSpans = (phases) => spansOf(phases.map((phase) => PHASES[phase] ?? ''));
const numberSpans = (phases, every) =>
  spansOf(phases.map((_, index) => (index % every ? '' : String(index + 1))));

function Label(props) {
  return <AppText variant="caption" tone="secondary" maxFontSizeMultiplier={1} {...props} />;
}

export default function StripLabels({ phases, crowded }) {
  const named = uniq(phases.filter(Boolean));
  const spans = named.length ? phaseSpans(phases) : numberSpans(phases, crowded ? 4 : 1);
  const fits = ({ label, length }) => length / phases.length >= label.length * LETTER_SHARE;

  if (named.length && !spans.every(fits)) {
    return (
      <Row wrap gap="none" style={styles.key}>
        {named.map((phase) => (
          <Row key={phase} gap="xs">
            <View style={[styles.dot, { backgroundColor: Colors[PhaseTone[phase]] }]} />
            <Label>{PHASES[phase]}</Label>
          </Row>
        ))}
      </Row>
    );
  }
  return (
    <Row gap="none">
      {spans.map(({ label, length }, index) => (
        <View key={index} style={{ flex: length }}>
          {label ? (
            <Label align="center" style={styles.label}>
              {label}
            </Label>
          ) : null}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  key: { justifyContent: 'space-evenly', columnGap: Spacing.sm },
  dot: { width: 6, height: 6, borderRadius: Radius.pill },
  // A label may be a little wider than its bars.
  label: { marginHorizontal: -Spacing.md },
});
