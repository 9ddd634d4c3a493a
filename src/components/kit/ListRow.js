// A row of a menu or list: icon, title, a line beneath, and a value or chevron at the end.
import { StyleSheet, View } from 'react-native';
import { Colors, Spacing } from '../../constants/theme.js';
import Icon from './Icon.js';
import IconDisc from './IconDisc.js';
import Tap from './Tap.js';
import Titled from './Titled.js';

export default function ListRow({
  icon,
  tone = 'accent',
  title,
  detail,
  onPress,
  trailing,
  divided,
  ...tap
}) {
  const Frame = onPress ? Tap : View;
  return (
    <Frame {...(onPress && { onPress, ...tap })} style={[styles.row, divided && styles.divided]}>
      {icon && <IconDisc icon={icon} tone={tone} size={36} />}
      <Titled title={title} detail={detail} tone={tone === 'error' ? 'error' : 'text'} />
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={18} tone="secondary" />
      ) : (
        trailing
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingVertical: Spacing.sm + 2,
  },
  divided: { borderTopWidth: 1, borderTopColor: Colors.edgeStrong },
});
