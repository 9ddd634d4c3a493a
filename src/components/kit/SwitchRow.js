// A list row that is a switch.
import ListRow from './ListRow.js';
import SwitchMark from './SwitchMark.js';

export default function SwitchRow({ on, onChange, ...row }) {
  return (
    <ListRow
      role="switch"
      aria-checked={on}
      trailing={<SwitchMark on={on} />}
      onPress={() => onChange(!on)}
      {...row}
    />
  );
}
