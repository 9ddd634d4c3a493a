// Settings: the times an athlete started from.
import BaselineFields from '../../components/onboarding/BaselineFields.js';
import SetupEditor from '../../components/onboarding/SetupEditor.js';

export default function EditBaselineScreen() {
  return (
    <SetupEditor
      title="Baseline"
      part="baseline"
      Fields={BaselineFields}
      savedMessage="Baseline saved"
    />
  );
}
