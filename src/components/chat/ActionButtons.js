// Cancel and Confirm. A delete asks once more.
import { useState } from 'react';
import { useShowFailure } from '../../hooks/useNotice.js';
import { useStores } from '../../hooks/useStores.js';
import { formatDay } from '../../utils/days.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import Column from '../kit/Column.js';
import { feelSuccess } from '../kit/haptics.js';
import Row from '../kit/Row.js';

export default function ActionButtons({ card, choices, disabled }) {
  const { type, before } = card.proposedAction;
  const { chat } = useStores();
  const showFailure = useShowFailure();
  const [askingAgain, setAskingAgain] = useState(false);
  const [waitingFor, setWaitingFor] = useState(null);

  async function settle(choice) {
    setWaitingFor(choice);
    const answer = chat.getState()[choice];
    const state = await answer(card.id, choices).catch(showFailure);
    setWaitingFor(null);
    if (state === 'confirmed') feelSuccess();
  }

  function keep() {
    chat.getState().takeBack(card.id);
    setWaitingFor(null);
    setAskingAgain(false);
  }

  if (askingAgain) {
    // "Keep it" takes Confirm's place, so a double tap deletes nothing.
    return (
      <Column gap="sm">
        <AppText role="alert" variant="small" weight="semibold">
          Delete this whole log from {formatDay(before.date)}? It goes to Recently deleted.
        </AppText>
        <Row>
          <AppButton grow kind="danger" label="Delete" onPress={() => settle('confirm')} />
          <AppButton grow kind="secondary" label="Keep it" onPress={keep} />
        </Row>
      </Column>
    );
  }
  return (
    <Row>
      <AppButton
        grow
        kind="secondary"
        label="Cancel"
        disabled={waitingFor === 'confirm'}
        onPress={() => settle('cancel')}
      />
      <AppButton
        grow
        label="Confirm"
        disabled={disabled || waitingFor === 'cancel'}
        onPress={() => (type === 'delete' ? setAskingAgain(true) : settle('confirm'))}
      />
    </Row>
  );
}
