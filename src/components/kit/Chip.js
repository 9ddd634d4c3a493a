// A pill that turns solid when chosen. Without `selected` it is a plain button.
import { StyleSheet } from 'react-native';
import { Colors, Radius, Spacing } from '../../constants/theme.js';
import AppText from './AppText.js';
import { feelChoice } from './haptics.js';
import Icon from './Icon.js';
import Tap from './Tap.js';

export default function Chip({ label, spokenLabel, icon, selected, onPress, style, ...props }) {
  return (
    <Tap
      role={selected === undefined ? 'button' : 'radio'}
      label={spokenLabel ?? label}
      aria-checked={selected}
      onPress={() => {
        feelChoice();
        onPress();
      }}
      style={[styles.chip, style, selected && styles.selected]}
      {...props}
    >
      {icon && <Icon name={icon} size={16} tone={selected ? 'onAccent' : 'accent'} />}
      <AppText
        variant="small"
        weight="semibold"
        align="center"
        tone={selected ? 'onAccent' : 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Tap>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: Spacing.md + 2,
    borderRadius: Radius.pill,
    borderWidth: 1,
    borderColor: Colors.edgeStrong,
    backgroundColor: Colors.surface,
  },
  selected: { backgroundColor: Colors.accentFill, borderColor: Colors.accentFill },
  label: { flexShrink: 1 },
});
