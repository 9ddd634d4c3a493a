// Signing out, with a warning when work is unsynced, and deleting the account.
import { useState } from 'react';
import Spinner from 'react-native-loading-spinner-overlay';
import { Colors } from '../../constants/theme.js';
import { useStoreState } from '../../hooks/useStores.js';
import { countOf } from '../../utils/words.js';
import TextField from '../fields/TextField.js';
import ConfirmSheet from '../kit/ConfirmSheet.js';
import ListCard from '../kit/ListCard.js';
import ListRow from '../kit/ListRow.js';

const DELETE_WORD = 'DELETE';

function DeleteSheet({ onClose }) {
  const deleteAccount = useStoreState('account', (account) => account.deleteAccount);
  const [typed, setTyped] = useState('');
  const [error, setError] = useState(null);
  return (
    <ConfirmSheet
      visible
      title="Delete your account?"
      message="Your profile, targets, blocks, logs, exercises, chat and Recently deleted go from this device and from the server. This cannot be undone, so export your data first if you want a copy."
      confirmLabel="Delete everything"
      disabled={typed.trim().toUpperCase() !== DELETE_WORD}
      onConfirm={() => deleteAccount().catch(({ message }) => setError(message))}
      onClose={onClose}
    >
      <TextField
        label={`Type ${DELETE_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        error={error}
        onChange={setTyped}
      />
    </ConfirmSheet>
  );
}

export default function AccountActions() {
  const { user, signOut } = useStoreState('account');
  const [signingOut, setSigningOut] = useState(false);
  const [unsynced, setUnsynced] = useState(0);
  const [deleting, setDeleting] = useState(false);

  async function trySignOut() {
    setSigningOut(true);
    const outcome = await signOut();
    setSigningOut(false);
    setUnsynced(outcome.unsynced);
  }

  return (
    <ListCard>
      <ListRow icon="log-out" title="Sign out" detail={user?.email} onPress={trySignOut} />
      <ListRow
        divided
        icon="trash"
        tone="error"
        title="Delete my account and data"
        onPress={() => setDeleting(true)}
      />
      {signingOut && <Spinner visible color={Colors.accent} overlayColor={Colors.scrim} />}
      <ConfirmSheet
        visible={unsynced > 0}
        title={`${countOf(unsynced, 'change has', 'changes have')} not synced`}
        message="Unsynced work stays on this device and is sent when you next sign in here. Until then it is on no other device."
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        onConfirm={() => signOut({ force: true })}
        onClose={() => setUnsynced(0)}
      />
      {deleting && <DeleteSheet onClose={() => setDeleting(false)} />}
    </ListCard>
  );
}
