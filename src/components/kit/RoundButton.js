// An icon-only button; `plain` drops its disc.
import { StyleSheet } from 'react-native';
import { Colors, Radius, Size } from '../../constants/theme.js';
import Icon from './Icon.js';
import Tap from './Tap.js';

export default function RoundButton({
  icon,
  plain,
  tone = plain ? 'secondary' : 'accent',
  style,
  ...props
}) {
  return (
    <Tap style={[styles.button, !plain && styles.disc, style]} {...props}>
      <Icon name={icon} size={plain ? 20 : 22} tone={tone} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: Size.touch,
    height: Size.touch,
    alignItems: 'center',
    borderRadius: Radius.pill,
  },
  disc: { backgroundColor: Colors.surface, borderWidth: 1, borderColor: Colors.edge },
});
