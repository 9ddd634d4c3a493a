// Sessions that the athlete wrote or changed stay as they are until this is switched on.
import { countOf } from '../../utils/words.js';
import SwitchRow from '../kit/SwitchRow.js';

export default function OwnSessionsSwitch({ own, on, onChange }) {
  const which =
    own.length === 1 ? `“${own[0].title}”, which` : `${countOf(own.length, 'session')} that`;
  return (
    <SwitchRow
      title="Change my own sessions too"
      detail={`${which} you added or changed`}
      on={on}
      onChange={onChange}
    />
  );
}
