// Opens the privacy policy, in a build that names one.
import { Linking } from 'react-native';
import { useNotice } from '../../hooks/useNotice.js';
import { useStores } from '../../hooks/useStores.js';
import TextButton from '../kit/TextButton.js';

export default function PrivacyPolicyLink() {
  const url = useStores().disclosure.privacyPolicyUrl;
  const notify = useNotice();
  if (!url) return null;
  const open = () =>
    Linking.openURL(url).catch(() => notify({ message: `Could not open ${url}`, tone: 'error' }));
  return <TextButton role="link" icon="open-outline" label="Privacy policy" onPress={open} />;
}
