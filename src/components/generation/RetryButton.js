// Fills a block's empty slots. Offline it is disabled, and its parent says why.
import { useAiConsent } from '../../hooks/useAiConsent.js';
import { useNotice } from '../../hooks/useNotice.js';
import { useOnline, useStores } from '../../hooks/useStores.js';
import AppButton from '../kit/AppButton.js';
import AiConsentSheet from './AiConsentSheet.js';

export default function RetryButton({ blockId, onStarted, ...look }) {
  const { generation } = useStores();
  const online = useOnline();
  const notify = useNotice();
  const { withConsent, sheet } = useAiConsent();

  const retry = () =>
    generation
      .getState()
      .retry(blockId)
      .then(onStarted, ({ message }) => notify({ message, tone: 'error' }));

  return (
    <>
      <AppButton
        label="Retry remaining"
        {...look}
        disabled={!online}
        onPress={() => withConsent(retry)}
      />
      <AiConsentSheet {...sheet} />
    </>
  );
}
