// The buttons that move an item up or down, or take it out.
import { moveEntry, removeEntry } from '../../domain/workForm/arrange.js';
import { useRaiseTapShield } from '../../hooks/useTapShield.js';
import RoundButton from '../kit/RoundButton.js';

export default function ItemMoves({ name, first, last, onArrange }) {
  const raiseShield = useRaiseTapShield();
  return (
    <>
      <RoundButton
        plain
        icon="chevron-up"
        label={`Move ${name} up`}
        disabled={first}
        onPress={() => onArrange(moveEntry, { step: -1 })}
      />
      <RoundButton
        plain
        icon="chevron-down"
        label={`Move ${name} down`}
        disabled={last}
        onPress={() => onArrange(moveEntry, { step: 1 })}
      />
      <RoundButton
        plain
        icon="trash-outline"
        label={`Remove ${name}`}
        onPress={() => {
          raiseShield();
          onArrange(removeEntry);
        }}
      />
    </>
  );
}
