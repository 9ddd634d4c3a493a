// Takes the place of a Retry that cannot work, once the server refuses the sign-in.
import { useStores } from '../../hooks/useStores.js';
import AppButton from '../kit/AppButton.js';

export default function SignInAgainButton(look) {
  const { account } = useStores();
  return (
    <AppButton {...look} label="Sign in again" onPress={() => account.getState().signInAgain()} />
  );
}
