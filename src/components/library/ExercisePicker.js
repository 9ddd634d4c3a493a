// Chooses an exercise, or makes one on the spot. `only` is a Set of ids to choose among instead.
// The ids `inUse` in the open session lead the recent ones.
import { feelChoice } from '../kit/haptics.js';
import Sheet from '../kit/Sheet.js';
import PickerBody from './PickerBody.js';

export default function ExercisePicker({ visible, only, inUse, onPick, onClose }) {
  function pick(exercise) {
    feelChoice();
    onPick(exercise);
  }

  return (
    <Sheet tall scroll={false} title="Choose an exercise" {...{ visible, onClose }}>
      <PickerBody only={only} inUse={inUse} onPick={pick} />
    </Sheet>
  );
}
