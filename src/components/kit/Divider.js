// A hairline between the rows of a card.
import { StyleSheet, View } from 'react-native';
import { Colors } from '../../constants/theme.js';

export default function Divider() {
  return <View style={styles.line} />;
}

const styles = StyleSheet.create({ line: { height: 1, backgroundColor: Colors.edgeStrong } });
