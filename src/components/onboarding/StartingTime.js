// The one time that is enough to start from, large, with the paces it implies.
import { StyleSheet } from 'react-native';
import { Colors, Radius, Type } from '../../constants/theme.js';
import { describeImpliedPaces } from '../../domain/plan/impliedPaces.js';
import { judgeRecent } from '../../domain/targets/setupChecks.js';
import { recentTimeOf, RUN_DISTANCES } from '../../domain/targets/setupForm.js';
import { useVerdict } from '../../hooks/useTimeVerdict.js';
import { formatDuration } from '../../utils/durations.js';
import TimeCell from '../fields/TimeCell.js';
import AppText from '../kit/AppText.js';
import Chip from '../kit/Chip.js';
import TimeVerdict from '../scoreboard/TimeVerdict.js';

export default function StartingTime({ metric, label, form, errors, change }) {
  const { verdict, settle } = useVerdict(form.recent[metric], {
    judge: () => judgeRecent(form, metric),
    refused: `recent.${metric}` in errors,
  });
  const time = !verdict?.error && recentTimeOf(form, metric);
  const likely = verdict?.likelyDistance;
  const setText = (text) => change(({ recent }) => ({ recent: { ...recent, [metric]: text } }));
  return (
    <>
      <TimeCell
        label={label}
        placeholder="mm:ss"
        value={form.recent[metric]}
        invalid={Boolean(verdict?.error)}
        onChange={setText}
        onBlur={settle}
        style={[styles.cell, time && styles.filled]}
        inputStyle={styles.figure}
      />
      {time ? (
        <AppText variant="small" tone="secondary" align="center">
          {describeImpliedPaces({ metric, ...time }, form)}
        </AppText>
      ) : null}
      <TimeVerdict verdict={verdict} onUse={(sec) => setText(formatDuration(sec))}>
        {likely && (
          <Chip
            label={`It was ${RUN_DISTANCES[likely]}`}
            onPress={() => change({ runDistance: likely })}
          />
        )}
      </TimeVerdict>
    </>
  );
}

const styles = StyleSheet.create({
  cell: { borderRadius: Radius.input },
  filled: { borderColor: Colors.card, backgroundColor: Colors.card },
  figure: { ...Type.hero, minHeight: Type.hero.lineHeight, color: Colors.accent },
});
