// Takes a whole week or plan as text or a spreadsheet, and saves it as a block or into one.
import { useState } from 'react';
import GoneScreen from '../../components/blocks/GoneScreen.js';
import PlanPreview from '../../components/paste/PlanPreview.js';
import PlanSource from '../../components/paste/PlanSource.js';
import { Routes } from '../../constants/routes.js';
import { usePastedPlan } from '../../hooks/usePastedPlan.js';
import { useRecord } from '../../hooks/useRecords.js';
import { useTapShield } from '../../hooks/useTapShield.js';

export default function PastePlanScreen({ navigation, route }) {
  const blockId = route.params?.blockId;
  const stored = useRecord('blocks', blockId);
  const [previewing, setPreviewing] = useState(true);
  const { draft, error, preview, submit } = usePastedPlan(stored, { previewing });
  useTapShield(Boolean(preview));
  if (blockId && !stored) return <GoneScreen />;

  async function save() {
    if (!(await submit())) return;
    if (stored) navigation.goBack();
    else navigation.replace(Routes.BlockDetail, { blockId: preview.block.id });
  }

  const edit = () => setPreviewing(false);
  return preview ? (
    <PlanPreview {...{ preview, draft }} isNew={!stored} onEdit={edit} onSave={save} />
  ) : (
    <PlanSource
      draft={draft}
      error={previewing && error}
      onType={edit}
      onPreview={() => setPreviewing(true)}
    />
  );
}
