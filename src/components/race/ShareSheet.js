// Changes how one station is shared, a length or a few reps at a time.
import { STATIONS } from '../../data/race.js';
import { fitShare, stepOf } from '../../domain/race/doubles.js';
import { turnsOf } from '../../domain/race/turns.js';
import { describeAmount, describeTurns } from '../../domain/raceDay/planWording.js';
import { formatDuration } from '../../utils/durations.js';
import AppButton from '../kit/AppButton.js';
import AppText from '../kit/AppText.js';
import FactRow from '../kit/FactRow.js';
import Figure from '../kit/Figure.js';
import RoundButton from '../kit/RoundButton.js';
import Row from '../kit/Row.js';
import Sheet from '../kit/Sheet.js';
import ShareBar from './ShareBar.js';

/** `onChange` is given the share, or null to follow the suggestion again. */
export default function ShareSheet({ code, pair, isChosen, onChange, onClose }) {
  const shared = pair.stations[code];
  const step = stepOf(code);

  function stepper(field, by) {
    const next = fitShare(code, { ...shared, [field]: shared[field] + by });
    return {
      icon: by > 0 ? 'add' : 'remove',
      disabled: next[field] === shared[field],
      onPress: () => onChange(next),
    };
  }

  const footer = (
    <Row>
      <AppButton
        grow
        kind="secondary"
        label="Suggest"
        disabled={!isChosen}
        onPress={() => onChange(null)}
      />
      <AppButton grow label="Done" onPress={onClose} />
    </Row>
  );
  // What changes in length comes first, so that the buttons stay under the thumb.
  return (
    <Sheet visible title={STATIONS[code].label} footer={footer} onClose={onClose}>
      <AppText aria-live="polite" variant="small" tone="secondary">
        {describeTurns(code, { turns: turnsOf(code, shared), name: pair.name })}
      </AppText>
      <ShareBar code={code} own={shared.own} />
      <Row gap="md">
        <Figure grow label="Your share" value={describeAmount(code, shared.own)} />
        <RoundButton label="Do less" {...stepper('own', -step)} />
        <RoundButton label="Do more" {...stepper('own', step)} />
      </Row>
      <Row gap="md">
        <Figure grow label="Swaps" value={shared.swaps} />
        <RoundButton label="Fewer swaps" {...stepper('swaps', -1)} />
        <RoundButton label="More swaps" {...stepper('swaps', 1)} />
      </Row>
      <FactRow
        label="Estimate from your solo times"
        value={formatDuration(shared.sec)}
        tone="accent"
        weight="bold"
      />
    </Sheet>
  );
}
