// The one time that is enough to start from, large, with the paces it implies.
import { StyleSheet } from 'react-native';
import { Colors, Radius, Type } from '../../constants/theme.js';
import { describeImpliedPaces } from '../../domain/plan/impliedPaces.js';
import { choicesOf, RUN_DISTANCES } from '../../domain/targets/setupForm.js';
import { useBaselineVerdict } from '../../hooks/useTimeVerdict.js';
import { formatDuration } from '../../utils/durations.js';
import TimeCell from '../fields/TimeCell.js';
import AppText from '../kit/AppText.js';
import Chip from '../kit/Chip.js';
import Row from '../kit/Row.js';
import TimeVerdict from '../scoreboard/TimeVerdict.js';
import KindSwitch from './KindSwitch.js';

export default function StartingTime({ metric, label, text, onChange, form, errors, change }) {
  const { verdict, settle } = useBaselineVerdict(metric, { form, errors });
  const time = text && !verdict?.error && choicesOf(form).baselines[metric];
  const likely = verdict?.likelyDistance;
  const mayBeFromRace = form.times.raceTotal !== '' || time?.kind === 'raceDay';
  return (
    <>
      <TimeCell
        {...{ label, onChange }}
        placeholder="mm:ss"
        value={text}
        invalid={Boolean(text && verdict?.error)}
        onBlur={settle}
        style={[styles.cell, time && styles.filled]}
        inputStyle={styles.figure}
      />
      {time ? (
        <Row wrap style={styles.centred}>
          <AppText variant="small" tone="secondary" align="center">
            {describeImpliedPaces({ metric, ...time }, form)}
          </AppText>
          {mayBeFromRace && <KindSwitch {...{ metric, form, change }} />}
        </Row>
      ) : null}
      {text !== '' && (
        <TimeVerdict verdict={verdict} onUse={(sec) => onChange(formatDuration(sec))}>
          {likely && (
            <Chip
              label={`It was ${RUN_DISTANCES[likely]}`}
              onPress={() => change({ runDistance: likely })}
            />
          )}
        </TimeVerdict>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  centred: { justifyContent: 'center' },
  cell: { borderRadius: Radius.input },
  filled: { borderColor: Colors.card, backgroundColor: Colors.card },
  figure: { ...Type.hero, minHeight: Type.hero.lineHeight, color: Colors.accent },
});
