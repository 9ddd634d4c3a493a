// Android and web sign in with Google.
import AppButton from '../kit/AppButton.js';

export default function SignInButton(props) {
  return <AppButton icon="logo-google" label="Continue with Google" {...props} />;
}
