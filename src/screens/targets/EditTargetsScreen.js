// Settings: the goal, the race date and the splits.
import TargetFields from '../../components/onboarding/TargetFields.js';
import SetupEditor from '../../components/onboarding/SetupEditor.js';

export default function EditTargetsScreen() {
  return (
    <SetupEditor
      title="Targets"
      part="targets"
      Fields={TargetFields}
      savedMessage="Targets saved"
    />
  );
}
