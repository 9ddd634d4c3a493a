// The screen of any suggested change: why, each day before and after, and Not now or Apply.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ownAtStake, revisePlan } from '../../domain/suggestions/revise.js';
import { answerChange } from '../../domain/suggestions/suggestions.js';
import { useSave } from '../../hooks/useSave.js';
import { countOf } from '../../utils/words.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';
import CardHeading from '../kit/CardHeading.js';
import Column from '../kit/Column.js';
import Later from '../kit/Later.js';
import Sentence from '../kit/Sentence.js';
import { feelSuccess } from '../kit/haptics.js';
import ListCard from '../kit/ListCard.js';
import Row from '../kit/Row.js';
import Screen from '../kit/Screen.js';
import EditList from './EditList.js';
import NewFindings from './NewFindings.js';
import OwnSessionsSwitch from './OwnSessionsSwitch.js';
import Remark from './Remark.js';

const CLOSE = { icon: 'close', label: 'Close' };
const DAYS_SHOWN = 4;
const NO_CHANGE = 'The sessions that can still change need none.';
const ONLY_OWN = 'Only your own sessions would change, so use the switch above.';

/** A `suggestion` is put away by either button. `children` are choices that shape the `intent`. */
export default function ChangePreview({
  title = 'Suggested change',
  words: { heading, reason, assurance, noChange = NO_CHANGE },
  intent,
  suggestion,
  previewed: { training, hold },
  children,
}) {
  const navigation = useNavigation();
  const save = useSave();
  const [includesOwn, setIncludesOwn] = useState(false);
  const own = ownAtStake(intent, training);
  const revision = revisePlan(intent, training, { includesOwn });
  const { edits, changes, problem } = revision;
  const isSettled = suggestion?.showsAnyway && edits.length + own.length === 0;

  async function leaveWith(saved, notice) {
    hold(true);
    if (!(await save(saved, notice))) return hold(false);
    if (notice) feelSuccess();
    return navigation.goBack();
  }
  const answers = (applied) => (suggestion ? [answerChange(suggestion, training, applied)] : []);
  const message = `${countOf(edits.length, 'session')} changed`;
  const apply = () =>
    leaveWith([...changes, ...answers(intent)], isSettled ? undefined : { message, undo: true });
  const dismiss = () => leaveWith(suggestion?.evidence ? answers() : []);

  const footer = isSettled ? (
    <AppButton label="Done" onPress={apply} />
  ) : (
    <Row>
      <AppButton grow kind="secondary" label="Not now" onPress={dismiss} />
      <AppButton grow label="Apply" disabled={edits.length === 0} onPress={apply} />
    </Row>
  );

  return (
    <Screen title={title} back={CLOSE} footer={footer}>
      <Column gap="sm">
        <AppText role="heading" variant="display">
          {heading}
        </AppText>
        <Sentence words={reason} />
      </Column>
      {children}
      {own.length > 0 && (
        <ListCard>
          <OwnSessionsSwitch own={own} on={includesOwn} onChange={setIncludesOwn} />
        </ListCard>
      )}
      <Card gap="md" label="What changes">
        {edits.length > 0 ? (
          <EditList revision={revision} training={training} shown={DAYS_SHOWN} />
        ) : (
          <CardHeading
            icon="calendar"
            title="No session changes"
            detail={problem ?? (own.length > 0 ? ONLY_OWN : noChange)}
          />
        )}
      </Card>
      {edits.length > 0 && <Remark>{assurance}</Remark>}
      <Later>
        <NewFindings risksOnly revision={revision} training={training} />
      </Later>
    </Screen>
  );
}
