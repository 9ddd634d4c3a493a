// The folded questions about a whole block, the same for the planner and the AI.
import isMatch from 'lodash/isMatch.js';
import { EMPHASES } from '../../data/vocabulary.js';
import { loggedRunning } from '../../domain/generation/askForm.js';
import {
  describeDays,
  describeEmphasis,
  describeLife,
  describeStartingPoint,
  FOLDS,
  hasErrorIn,
} from '../../domain/generation/askWording.js';
import { PREF_LIMITS } from '../../domain/records/planPrefs.js';
import { useItemFormat } from '../../hooks/useRecords.js';
import ChipsField from '../fields/ChipsField.js';
import Column from '../kit/Column.js';
import DaysFields from './DaysFields.js';
import Fold from './Fold.js';
import LifeFields from './LifeFields.js';
import StartFields from './StartFields.js';

export default function AskFolds({ prefs, facts, noteNamesDays, ...fields }) {
  const { form, errors, onChange } = fields;
  const itemFormat = useItemFormat();
  const logged = loggedRunning(facts, form.distanceUnit);

  return (
    <Column gap="sm">
      <Fold
        title={FOLDS.days.title}
        summary={describeDays(prefs)}
        needsAttention={noteNamesDays || hasErrorIn(FOLDS.days, errors)}
      >
        <DaysFields {...fields} noteNamesDays={noteNamesDays} />
      </Fold>
      <Fold
        icon="calendar"
        title={FOLDS.life.title}
        summary={describeLife(prefs)}
        needsAttention={hasErrorIn(FOLDS.life, errors)}
      >
        <LifeFields {...fields} />
      </Fold>
      <Fold
        icon="barbell"
        title={FOLDS.start.title}
        summary={describeStartingPoint(prefs, itemFormat)}
        needsAttention={hasErrorIn(FOLDS.start, errors)}
      >
        <StartFields {...fields} runningIsFromLogs={logged !== null && isMatch(form, logged)} />
      </Fold>
      <Fold icon="locate" title="Emphasis" summary={describeEmphasis(prefs)}>
        <ChipsField
          label={`Choose up to ${PREF_LIMITS.emphasis} to get extra time`}
          most={PREF_LIMITS.emphasis}
          choices={EMPHASES}
          values={form.emphasis}
          onChange={(emphasis) => onChange({ emphasis })}
        />
      </Fold>
    </Column>
  );
}
