// The screen around either log form: its date at the top, its debrief, and Save at the foot.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { useSteadyHandler } from '../../hooks/useSteadyHandler.js';
import { useToday } from '../../hooks/useToday.js';
import DateField from '../fields/DateField.js';
import FieldError from '../fields/FieldError.js';
import AppButton from '../kit/AppButton.js';
import DraftBanner from '../kit/DraftBanner.js';
import { feelSuccess } from '../kit/haptics.js';
import Later from '../kit/Later.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';
import Screen from '../kit/Screen.js';
import FormTimerButton from '../timer/FormTimerButton.js';
import TimedLogNews from '../timer/TimedLogNews.js';
import TimerBar from '../timer/TimerBar.js';
import DebriefCard from './DebriefCard.js';

export default function LogFrame({ title, editing, beside, after, scrollRef, onSave, children }) {
  const { draft, timed, errors, problem, submit, setLog, deleteLog } = editing;
  const today = useToday();
  const setDate = useSteadyHandler((date) => setLog({ date }));
  const save = useSteadyHandler(async () => (await (onSave ?? submit)()) && feelSuccess());
  const formNow = useSteadyHandler(() => draft.form);
  const { plannedSessionId } = draft.form.log;

  const footer = (
    <>
      {!timed && <TimerBar style={styles.bar} />}
      {problem && <FieldError>{problem}</FieldError>}
      <Row gap="md">
        {beside}
        <AppButton grow label="Save" onPress={save} />
      </Row>
    </>
  );
  const action = deleteLog ? (
    <RoundButton icon="trash-outline" tone="error" label="Delete log" onPress={deleteLog} />
  ) : (
    !timed && <FormTimerButton {...{ plannedSessionId, formNow }} />
  );

  return (
    <Screen title={title} action={action} footer={footer} scrollRef={scrollRef}>
      <DraftBanner draft={draft} />
      {timed && <TimedLogNews timed={timed} />}
      <DateField
        hideLabel
        label="Date"
        value={draft.form.log.date}
        max={today}
        error={errors?.date}
        onChange={setDate}
      />
      {children}
      <Later>
        <DebriefCard log={draft.form.log} debrief={draft.form.debrief} change={draft.change} />
        {after}
      </Later>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -Spacing.gutter, marginTop: -Spacing.md, marginBottom: Spacing.xs },
});
