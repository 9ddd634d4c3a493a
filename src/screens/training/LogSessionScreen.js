// Log Session: what was done, prefilled from the plan when there is one.
import { useDeferredValue, useMemo, useState } from 'react';
import ItemsEditor from '../../components/items/ItemsEditor.js';
import AppButton from '../../components/kit/AppButton.js';
import AppText from '../../components/kit/AppText.js';
import Banner from '../../components/kit/Banner.js';
import LogDetailsCard from '../../components/logs/LogDetailsCard.js';
import LogFrame from '../../components/logs/LogFrame.js';
import { Routes } from '../../constants/routes.js';
import { itemsSoFar } from '../../domain/items/workForm.js';
import { itemRemarks, lastItems } from '../../domain/logs/bests.js';
import { logFormFrom, prefilledItems, readLogForm } from '../../domain/logs/logForm.js';
import { raceEffort } from '../../domain/logs/raceForm.js';
import { buildRows } from '../../domain/scoreboard/scoreboard.js';
import { useLogDraft } from '../../hooks/useLogDraft.js';
import { useLogs, useProfile, useRecord, useRecords, useView } from '../../hooks/useRecords.js';

function useRemarks({ log, work }) {
  const view = useView();
  // As they were on opening: the form has no use for the history that its own save makes.
  const [logs] = useState(useLogs());
  const targets = useRecords('targets');
  const { division } = useProfile();
  const before = useMemo(() => {
    const others = logs.filter(({ id }) => id !== log.id);
    return {
      rows: buildRows({ division, targets, logs: others }),
      last: lastItems(others, log.date),
    };
  }, [logs, log.id, log.date, division, targets]);
  return useMemo(() => {
    const remarks = itemRemarks({ ...log, items: itemsSoFar(work) }, { ...before, division, view });
    return new Map(work.entries.map(({ key }, index) => [key, remarks[index]]));
  }, [log, work, before, division, view]);
}

export default function LogSessionScreen({ navigation, route: { params } }) {
  const view = useView();
  const [picking, setPicking] = useState(false);
  const { division } = useProfile();
  const testMetric = params?.testMetric;

  function formFrom(log, planned) {
    if (planned) return logFormFrom({ ...log, items: prefilledItems(planned, view) }, view);
    const test = testMetric && { purpose: 'test', items: [raceEffort(testMetric, division)] };
    return logFormFrom({ ...log, ...test }, view);
  }

  const editing = useLogDraft({
    name: testMetric ?? 'log',
    params,
    formFrom,
    readForm: readLogForm,
  });
  const { form, change } = editing.draft;
  const planned = useRecord('plannedSessions', form.log.plannedSessionId);
  const remarks = useRemarks(useDeferredValue(form));
  const empty = form.work.entries.length === 0 && !form.work.line;

  return (
    <LogFrame
      title={params?.logId ? 'Edit log' : 'Log session'}
      editing={editing}
      beside={
        <AppButton
          grow
          kind="secondary"
          icon="add"
          label="Exercise"
          onPress={() => setPicking(true)}
        />
      }
      after={<LogDetailsCard editing={editing} />}
    >
      {planned && (
        <Banner tone="accent" icon="link" title={planned.title} detail="Linked to your plan" />
      )}
      <ItemsEditor
        work={form.work}
        change={change}
        remarks={remarks}
        picking={picking}
        onPicked={() => setPicking(false)}
      />
      {empty && (
        <AppText variant="small" tone="secondary">
          Type what you did, or add an exercise. A debrief alone is saved as a rest-day note.
        </AppText>
      )}
      {empty && !params && (
        <Banner
          tone="accent"
          icon="flag"
          title="Race or simulation"
          detail="A total, or splits from your result"
          onPress={() => navigation.replace(Routes.LogRace)}
        />
      )}
    </LogFrame>
  );
}
