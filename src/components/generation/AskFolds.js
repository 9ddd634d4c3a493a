// The folded questions about a whole block, the same for the planner and the AI.
import isMatch from 'lodash/isMatch.js';
import { EMPHASES } from '../../data/vocabulary.js';
import { loggedRunning } from '../../domain/generation/askForm.js';
import {
  describeDays,
  describeEmphasis,
  describeLife,
  describeStart,
} from '../../domain/generation/askWording.js';
import { PREF_LIMITS } from '../../domain/records/planPrefs.js';
import { useItemFormat } from '../../hooks/useRecords.js';
import Column from '../kit/Column.js';
import ChipsField from './ChipsField.js';
import DaysFields from './DaysFields.js';
import Fold from './Fold.js';
import LifeFields from './LifeFields.js';
import StartFields from './StartFields.js';

export default function AskFolds({ prefs, facts, noteNamesDays, ...fields }) {
  const { form, errors, onChange } = fields;
  const itemFormat = useItemFormat();
  const hasErrorIn = (...names) =>
    Object.keys(errors).some((path) => names.includes(path.split('.')[0]));

  const logged = loggedRunning(facts, form.distanceUnit);

  return (
    <Column gap="sm">
      <Fold
        title="Days, equipment and limits"
        summary={describeDays(prefs)}
        needsAttention={noteNamesDays || hasErrorIn('trainingDays', 'longDay')}
      >
        <DaysFields {...fields} noteNamesDays={noteNamesDays} />
      </Fold>
      <Fold
        icon="calendar"
        title="Classes, trips and races"
        summary={describeLife(prefs)}
        needsAttention={hasErrorIn('fixedSessions', 'away', 'otherRaces')}
      >
        <LifeFields {...fields} />
      </Fold>
      <Fold
        icon="barbell"
        title="Running and lifts now"
        summary={describeStart(prefs, itemFormat)}
        needsAttention={hasErrorIn('weeklyRun', 'longestRun', 'lifts')}
      >
        <StartFields {...fields} runningIsFromLogs={logged !== null && isMatch(form, logged)} />
      </Fold>
      <Fold icon="locate" title="Emphasis" summary={describeEmphasis(prefs)}>
        <ChipsField
          label={`Give extra time to, up to ${PREF_LIMITS.emphasis}`}
          most={PREF_LIMITS.emphasis}
          choices={EMPHASES}
          values={form.emphasis}
          onChange={(emphasis) => onChange({ emphasis })}
        />
      </Fold>
    </Column>
  );
}
