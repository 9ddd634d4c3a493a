// Settings: name, units and division.
import ProfileFields from '../../components/onboarding/ProfileFields.js';
import SetupEditor from '../../components/onboarding/SetupEditor.js';

export default function EditProfileScreen() {
  return (
    <SetupEditor
      title="Profile and units"
      part="profile"
      Fields={ProfileFields}
      savedMessage="Profile saved"
    />
  );
}
