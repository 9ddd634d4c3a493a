// One cell of a set. Its props are plain values, so a key in a neighbour does not redraw it.
import { Platform, StyleSheet, View } from 'react-native';
import { Colors, Fonts, Size } from '../../constants/theme.js';
import { FIGURES } from '../../domain/workForm/figures.js';
import FigureCell from './FigureCell.js';
import { columnStyles } from './setColumns.js';

/** `next` is the key in `cellsRef` of the cell that Enter moves to. */
export default function SetCell({
  field,
  index,
  name,
  hint,
  unit,
  inMinutes,
  value,
  placeholder,
  invalid,
  isTarget,
  next,
  cellsRef,
  onText,
  onFocus,
}) {
  return (
    <View style={[columnStyles.cell, styles.slot]}>
      <FigureCell
        ref={(input) => {
          cellsRef.current[`${index} ${field}`] = input;
        }}
        {...{ field, unit, inMinutes, value, placeholder, invalid }}
        label={name ? `${FIGURES[field].label}, ${name}` : FIGURES[field].label}
        accessibilityHint={hint}
        enterKeyHint={next ? 'next' : 'done'}
        blurOnSubmit={!next}
        onSubmitEditing={() => cellsRef.current[next]?.focus()}
        onChange={(text) => onText({ index, field, text })}
        onFocus={() => onFocus(field)}
        style={[styles.cell, styles.contained]}
        inputStyle={isTarget && styles.target}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { paddingHorizontal: 3 },
  // A unit that comes or goes with a key would have a browser lay out the whole form.
  slot: Platform.select({ web: { display: 'block' }, default: {} }),
  contained: Platform.select({
    web: { contain: 'size layout', height: Size.touch + 2 },
    default: {},
  }),
  target: { color: Colors.muted, fontFamily: Fonts.regular },
});
