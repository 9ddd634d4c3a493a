// The two ways to fill a block's empty days: ask the AI again, or build them on the phone.
import { StyleSheet } from 'react-native';
import { outlineRemaining } from '../../domain/generation/outlining.js';
import { useAiConsent } from '../../hooks/useAiConsent.js';
import { useBuild } from '../../hooks/useBuild.js';
import { useAthleteFacts, useRun } from '../../hooks/useGeneration.js';
import { useShowFailure } from '../../hooks/useNotice.js';
import { useOnline, useStores } from '../../hooks/useStores.js';
import SignInAgainButton from '../account/SignInAgainButton.js';
import AppButton from '../kit/AppButton.js';
import Row from '../kit/Row.js';
import AiConsentSheet from './AiConsentSheet.js';

/** Offline, Retry is disabled and the parent says why. */
export default function FinishButtons({ plan, onRetrying, onBuilt }) {
  const { generation } = useStores();
  const online = useOnline();
  const showFailure = useShowFailure();
  const facts = useAthleteFacts();
  const { needsSignIn } = useRun(plan.block.id);
  const build = useBuild();
  const { withConsent, sheet } = useAiConsent();

  const retry = () => generation.getState().retry(plan.block.id).then(onRetrying, showFailure);

  async function buildTheRest() {
    if (await build(plan, { outline: outlineRemaining(plan, { facts }) })) onBuilt?.();
  }

  return (
    <Row wrap>
      {needsSignIn ? (
        <SignInAgainButton style={styles.button} />
      ) : (
        <AppButton
          label="Retry remaining"
          disabled={!online}
          onPress={() => withConsent(retry)}
          style={styles.button}
        />
      )}
      <AppButton
        kind="secondary"
        label="Build the rest"
        onPress={buildTheRest}
        style={styles.button}
      />
      <AiConsentSheet {...sheet} />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
