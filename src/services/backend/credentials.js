// Sign in with Google, on Android.
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { GoogleAuthProvider } from 'firebase/auth';

export const credentials = {
  /** Gives no credential when the athlete closes the sheet. */
  async obtain({ settings }) {
    GoogleSignin.configure({ webClientId: settings.googleWebClientId });
    await GoogleSignin.hasPlayServices();
    // Otherwise Google reuses the last account without offering a choice.
    await GoogleSignin.signOut();
    const { type, data } = await GoogleSignin.signIn();
    return type === 'success' ? { credential: GoogleAuthProvider.credential(data.idToken) } : {};
  },
};
