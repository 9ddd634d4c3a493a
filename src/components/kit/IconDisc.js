// An icon on a round wash of its own colour.
import { StyleSheet, View } from 'react-native';
import { Radius, tint } from '../../constants/theme.js';
import Icon from './Icon.js';

export default function IconDisc({ icon, tone = 'accent', size = 40 }) {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tint(tone, 0.14) }]}>
      <Icon name={icon} size={size / 2} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: Radius.pill },
});
