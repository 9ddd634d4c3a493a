// AI consent, and how much of today's allowance is used.
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { allowanceOf, waitUntil } from '../../domain/ai/allowance.js';
import { useAiConsent } from '../../hooks/useAiConsent.js';
import { useOnline, useStores } from '../../hooks/useStores.js';
import AiConsentSheet from '../generation/AiConsentSheet.js';
import Column from '../kit/Column.js';
import ListCard from '../kit/ListCard.js';
import ListRow from '../kit/ListRow.js';
import ProgressBar from '../kit/ProgressBar.js';
import SwitchRow from '../kit/SwitchRow.js';

function useAllowance() {
  const { account, now } = useStores();
  const online = useOnline();
  const [allowance, setAllowance] = useState({ words: 'Checking…' });

  useEffect(() => {
    function show(document) {
      const { used, limit, resetsAt } = allowanceOf(document, now());
      setAllowance({
        share: used / limit,
        words: `${used} of ${limit} requests used\nResets in ${waitUntil(resetsAt, now())}`,
      });
    }
    account
      .getState()
      .readAccount()
      .then(show)
      .catch(() => setAllowance({ words: 'Needs a connection' }));
  }, [account, now, online]);

  return allowance;
}

export default function AiSettings() {
  const { consented, setConsent, withConsent, sheet } = useAiConsent();
  const { share = 0, words } = useAllowance();
  return (
    <ListCard>
      <SwitchRow
        label="Share training with AI"
        icon="sparkles"
        title="Share training with AI"
        detail={consented ? 'On, for the coach and generated blocks' : 'Off: nothing is sent'}
        on={consented}
        onChange={(on) => (on ? withConsent(() => {}) : setConsent(false))}
      />
      <Column style={styles.allowance}>
        <ListRow divided icon="speedometer" title="Today’s allowance" detail={words} />
        <ProgressBar label="Allowance used" share={share} />
      </Column>
      <AiConsentSheet {...sheet} />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  allowance: { paddingBottom: Spacing.md },
});
