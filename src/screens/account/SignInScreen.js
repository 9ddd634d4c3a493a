// One button: Apple's on iOS, Google's elsewhere.
import { StyleSheet } from 'react-native';
import Logo from '../../components/account/Logo.js';
import SignInButton from '../../components/account/SignInButton';
import AppButton from '../../components/kit/AppButton.js';
import AppText from '../../components/kit/AppText.js';
import Banner from '../../components/kit/Banner.js';
import Column from '../../components/kit/Column.js';
import Screen from '../../components/kit/Screen.js';
import Tap from '../../components/kit/Tap.js';
import RaceStrip from '../../components/scoreboard/RaceStrip.js';
import { Routes } from '../../constants/routes.js';
import { Spacing } from '../../constants/theme.js';
import { useStoreState } from '../../hooks/useStores.js';

export default function SignInScreen({ navigation }) {
  const { signIn, signingIn, error, parting } = useStoreState('account');

  const footer = (
    <>
      {parting && !error && <Banner icon="information-circle" {...parting} />}
      {error ? (
        <>
          <Banner tone="error" title="Sign-in did not work" detail={error} />
          <AppButton icon="refresh" label="Retry" busy={signingIn} onPress={signIn} />
        </>
      ) : (
        <SignInButton busy={signingIn} onPress={signIn} />
      )}
      <Tap role="link" onPress={() => navigation.navigate(Routes.DataUse)}>
        <AppText variant="small" tone="secondary" align="center">
          How your data is used
        </AppText>
      </Tap>
    </>
  );

  return (
    <Screen footer={footer} contentStyle={styles.centre}>
      <Logo />
      <AppText tone="secondary" align="center">
        Plan the block. Close the gap.
      </AppText>
      <Column style={styles.strip}>
        <RaceStrip />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centre: { justifyContent: 'center', overflow: 'hidden' },
  strip: { width: 248, alignSelf: 'center', paddingTop: Spacing.xl },
});
