// Between sign-in and the app: waiting for the account, or asking to try again.
import { StyleSheet } from 'react-native';
import Logo from '../../components/account/Logo.js';
import ShareReportButton from '../../components/account/ShareReportButton.js';
import AppButton from '../../components/kit/AppButton.js';
import AppText from '../../components/kit/AppText.js';
import EmptyState from '../../components/kit/EmptyState.js';
import Screen from '../../components/kit/Screen.js';
import WaitingDots from '../../components/kit/WaitingDots.js';
import { NOT_OPENED } from '../../domain/sync/accountWords.js';
import { useStoreState } from '../../hooks/useStores.js';

const WAITS = { opening: 'Fetching your training', deleting: 'Deleting your account and data' };
const RETRY = { icon: 'refresh', label: 'Retry' };
const DELETE_AGAIN = { kind: 'danger', label: 'Try deleting again' };
const REPORTED = [NOT_OPENED.failed, NOT_OPENED.storage];

function headingOf({ status, error, intact }) {
  if (intact) return { icon: 'alert-circle', title: 'Nothing was deleted' };
  if (error === NOT_OPENED.newer) return { icon: 'arrow-up-circle', title: 'Update Sledline' };
  const title = status === 'deleting' ? 'Deleting was interrupted' : 'Your account did not open';
  return { icon: 'cloud-offline', title };
}

export default function OpeningScreen() {
  const { status, error, intact, retry, keepAccount, signOut } = useStoreState('account');

  if (status === 'starting') return null;
  if (error) {
    const footer = (
      <>
        <AppButton {...(intact ? DELETE_AGAIN : RETRY)} onPress={retry} />
        {REPORTED.includes(error) && <ShareReportButton kind="secondary" />}
        {intact && <AppButton kind="secondary" label="Keep my account" onPress={keepAccount} />}
        <AppButton kind="text" label="Sign out" onPress={() => signOut({ force: true })} />
      </>
    );
    return (
      <Screen footer={footer}>
        <EmptyState {...headingOf({ status, error, intact })} tone="behind" message={error} />
      </Screen>
    );
  }
  return (
    <Screen contentStyle={styles.centre}>
      <Logo />
      <AppText tone="secondary">{WAITS[status]}</AppText>
      <WaitingDots label={WAITS[status]} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  centre: { justifyContent: 'center', alignItems: 'center', overflow: 'hidden' },
});
