// Whether a baseline was timed fresh or comes from a race. A tap says the other.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { METRICS } from '../../data/race.js';
import { isTeamStation } from '../../domain/race/standards.js';
import { baselineKind } from '../../domain/targets/setupForm.js';
import Badge from '../kit/Badge.js';
import { feelChoice } from '../kit/haptics.js';
import Tap from '../kit/Tap.js';

export default function KindSwitch({ metric, form, change }) {
  if (metric === 'raceTotal' || form.times[metric] === '') return null;
  const fromRace = baselineKind(form, metric) === 'raceDay';
  const alone = isTeamStation(metric, form.division) ? 'Solo' : 'Fresh';

  function flip() {
    feelChoice();
    change(({ kinds }) => ({ kinds: { ...kinds, [metric]: fromRace ? 'fresh' : 'raceDay' } }));
  }

  return (
    <Tap
      role="switch"
      aria-checked={fromRace}
      label={`From a race: ${METRICS[metric].label}`}
      onPress={flip}
    >
      <Badge
        icon="swap-horizontal"
        label={fromRace ? 'Race' : alone}
        tone={fromRace ? 'accent' : 'run'}
        style={styles.badge}
      />
    </Tap>
  );
}

const styles = StyleSheet.create({ badge: { paddingHorizontal: Spacing.xs + 2 } });
