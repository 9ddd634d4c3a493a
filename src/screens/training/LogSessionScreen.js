// Log Session: what was done, prefilled from the plan when there is one.
import { useRef, useState } from 'react';
import ItemsEditor from '../../components/items/ItemsEditor.js';
import AppButton from '../../components/kit/AppButton.js';
import AppText from '../../components/kit/AppText.js';
import Banner from '../../components/kit/Banner.js';
import { feelSuccess } from '../../components/kit/haptics.js';
import Later from '../../components/kit/Later.js';
import ListCard from '../../components/kit/ListCard.js';
import ListRow from '../../components/kit/ListRow.js';
import LogDetailsCard from '../../components/logs/LogDetailsCard.js';
import LogFrame from '../../components/logs/LogFrame.js';
import UntickedSheet from '../../components/logs/UntickedSheet.js';
import { Routes } from '../../constants/routes.js';
import { logFormFrom, readLogForm } from '../../domain/logs/logForm.js';
import { raceEffort } from '../../domain/logs/raceItems.js';
import { restAfter } from '../../domain/timer/fromForm.js';
import { onlyTicked, setsLeft } from '../../domain/workForm/ticks.js';
import { withNotes } from '../../domain/workForm/workForm.js';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useSessionLogs } from '../../hooks/useBlocks.js';
import { useItemRemarks } from '../../hooks/useItemRemarks.js';
import { useLogDraft } from '../../hooks/useLogDraft.js';
import { useItemFormat, useProfile } from '../../hooks/useRecords.js';
import { useTimer } from '../../hooks/useTimer.js';
import { useToday } from '../../hooks/useToday.js';

function AlreadyLogged({ log }) {
  const linked = useSessionLogs().get(log.plannedSessionId);
  if (!linked || linked.id === log.id) return null;
  return <Banner title="Already logged" detail="Saving adds a second log." />;
}

export default function LogSessionScreen({ navigation, route: { params } }) {
  const itemFormat = useItemFormat();
  const { division } = useProfile();
  const today = useToday();
  const { startRest } = useTimer();
  const scrollRef = useRef(null);
  const [picking, setPicking] = useState(false);
  const [asking, setAsking] = useState(false);
  const testMetric = params?.testMetric;
  const isNew = !params?.logId;

  function formFrom(log, planned) {
    const test = testMetric && { purpose: 'test', items: [raceEffort(testMetric, division)] };
    return logFormFrom({ ...log, ...test }, itemFormat, planned);
  }

  const editing = useLogDraft({
    name: testMetric ?? 'log',
    params,
    formFrom,
    readForm: readLogForm,
  });
  const { form, change } = editing.draft;
  const { log, work } = form;
  const remarks = useItemRemarks(log, useAfterPaint(work));
  const empty = work.entries.length === 0 && !work.line;

  const save = () =>
    setsLeft(work).length > 0 && editing.check() ? setAsking(true) : editing.submit();
  async function answer(kept) {
    setAsking(false);
    if (await editing.submit({ work: kept })) feelSuccess();
  }
  const logId = log.id;
  const isLive = log.date === today;
  function rest(ticked, set) {
    const restSec = isLive && restAfter(set, { work: ticked, library: itemFormat.library });
    if (restSec) startRest({ logId, restSec });
  }
  const addNotes = (lines) =>
    change(({ debrief }) => ({ debrief: { ...debrief, note: withNotes(debrief.note, lines) } }));

  return (
    <LogFrame
      title={isNew ? (log.plannedSessionId && log.title) || 'Log session' : 'Edit log'}
      editing={editing}
      scrollRef={scrollRef}
      onSave={save}
      beside={
        <AppButton
          grow
          kind="secondary"
          icon="add"
          label="Exercise"
          onPress={() => setPicking(true)}
        />
      }
    >
      {isNew && log.plannedSessionId && <AlreadyLogged log={log} />}
      <ItemsEditor
        {...{ work, change, remarks, picking, scrollRef }}
        date={log.date}
        division={log.division}
        ticking={isNew && !editing.timed}
        onTicked={rest}
        onPicked={() => setPicking(false)}
        onNotes={addNotes}
      />
      {empty && (
        <AppText variant="small" tone="secondary">
          Type what you did, or add an exercise.
          {!log.plannedSessionId &&
            ' For a class, a title and minutes are enough. A debrief alone is saved as a rest-day note.'}
        </AppText>
      )}
      {empty && !params && (
        <ListCard>
          <ListRow
            icon="flag"
            title="Race or simulation"
            detail="A total, or splits from your result"
            onPress={() => navigation.replace(Routes.LogRace)}
          />
          <ListRow
            divided
            icon="watch"
            title="Import"
            detail="From your watch, Strong or Hevy"
            onPress={() => navigation.replace(Routes.Import)}
          />
        </ListCard>
      )}
      <Later>
        <LogDetailsCard log={log} minutes={form.minutes} errors={editing.errors} change={change} />
      </Later>
      {asking && (
        <UntickedSheet
          left={setsLeft(work)}
          onSaveTicked={() => answer(onlyTicked(work))}
          onSaveAll={() => answer(work)}
          onClose={() => setAsking(false)}
        />
      )}
    </LogFrame>
  );
}
