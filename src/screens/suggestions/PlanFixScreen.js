// The preview of "Fix it" on one of Plan check's findings.
import ChangePreview from '../../components/suggestions/ChangePreview.js';
import NothingToChange from '../../components/suggestions/NothingToChange.js';
import { findingsOf } from '../../domain/plan/planCheck.js';
import { faultsIn } from '../../domain/suggestions/faults.js';
import { usePreviewedTraining } from '../../hooks/useSuggestions.js';

export default function PlanFixScreen({ route }) {
  const { blockId, kind } = route.params;
  const previewed = usePreviewedTraining();
  const block = previewed.training.blocks.get(blockId);
  const findings = block ? findingsOf(faultsIn(block, previewed.training)) : [];
  const finding = findings.find(({ fix }) => fix?.kind === kind);
  if (!finding) return <NothingToChange />;

  const words = {
    heading: kind,
    reason: [finding.advice],
    assurance: 'Everything else stays as it is.',
    noChange: 'What causes this is done, under way or cannot be cut, so change it by hand.',
  };
  const intent = { type: 'fix', blockId, ...finding.fix };
  return <ChangePreview title="Fix it" {...{ words, intent, previewed }} />;
}
