// Log Session: what was done, prefilled from the plan when there is one.
import { useDeferredValue, useState } from 'react';
import ItemsEditor from '../../components/items/ItemsEditor.js';
import AppButton from '../../components/kit/AppButton.js';
import AppText from '../../components/kit/AppText.js';
import Banner from '../../components/kit/Banner.js';
import LogDetailsCard from '../../components/logs/LogDetailsCard.js';
import LogFrame from '../../components/logs/LogFrame.js';
import { Routes } from '../../constants/routes.js';
import { logFormFrom, prefilledItems, readLogForm } from '../../domain/logs/logForm.js';
import { raceEffort } from '../../domain/logs/raceForm.js';
import { useSessionLogs } from '../../hooks/useBlocks.js';
import { useItemRemarks } from '../../hooks/useItemRemarks.js';
import { useLogDraft } from '../../hooks/useLogDraft.js';
import { useProfile, useRecord, useItemFormat } from '../../hooks/useRecords.js';

function PlanLink({ log }) {
  const planned = useRecord('plannedSessions', log.plannedSessionId);
  const linked = useSessionLogs().get(log.plannedSessionId);
  if (!planned) return null;
  if (linked && linked.id !== log.id && !log.writeId) {
    return <Banner title={planned.title} detail="Already logged. Saving adds a second log." />;
  }
  return <Banner tone="accent" icon="link" title={planned.title} detail="Linked to your plan" />;
}

export default function LogSessionScreen({ navigation, route: { params } }) {
  const itemFormat = useItemFormat();
  const [picking, setPicking] = useState(false);
  const { division } = useProfile();
  const testMetric = params?.testMetric;

  function formFrom(log, planned) {
    if (planned)
      return logFormFrom(
        { ...log, groups: planned.groups, items: prefilledItems(planned, itemFormat) },
        itemFormat,
      );
    const test = testMetric && { purpose: 'test', items: [raceEffort(testMetric, division)] };
    return logFormFrom({ ...log, ...test }, itemFormat);
  }

  const editing = useLogDraft({
    name: testMetric ?? 'log',
    params,
    formFrom,
    readForm: readLogForm,
  });
  const { form, change } = editing.draft;
  const remarks = useItemRemarks(useDeferredValue(form));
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
      {form.log.plannedSessionId && <PlanLink log={form.log} />}
      <ItemsEditor
        work={form.work}
        change={change}
        remarks={remarks}
        picking={picking}
        onPicked={() => setPicking(false)}
      />
      {empty && (
        <AppText variant="small" tone="secondary">
          Type what you did, or add an exercise.
          {!form.log.plannedSessionId && ' A debrief alone is saved as a rest-day note.'}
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
