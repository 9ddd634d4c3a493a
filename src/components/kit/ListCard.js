// A card of ListRows, which bring their own padding.
import { StyleSheet } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import Card from './Card.js';

export default function ListCard(props) {
  return <Card style={styles.card} {...props} />;
}

const styles = StyleSheet.create({ card: { paddingVertical: Spacing.xs } });
