// Web: the browser's date input lies unseen over the field.
import { View } from 'react-native';
import { isDay } from '../../utils/days.js';
import Later from '../kit/Later.js';

const overlay = {
  position: 'absolute',
  inset: 0,
  width: '100%',
  height: '100%',
  boxSizing: 'border-box',
  opacity: 0,
  cursor: 'pointer',
  colorScheme: 'dark',
};

export default function DatePicker({ label, value, min, max, onChange, style, children }) {
  return (
    <View style={style}>
      {children}
      <Later>
        <input
          type="date"
          aria-label={label}
          value={value ?? ''}
          min={min}
          max={max}
          onClick={({ target }) => target.showPicker()}
          onChange={({ target }) => isDay(target.value) && onChange(target.value)}
          style={overlay}
        />
      </Later>
    </View>
  );
}
