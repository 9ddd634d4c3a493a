// Keeps the scoreboard's place while the history is read, so that the buttons below stay put.
import { StyleSheet } from 'react-native';
import AppText from '../kit/AppText.js';
import Card from '../kit/Card.js';

export default function WaitingCard() {
  return (
    <Card aria-busy style={styles.card}>
      <AppText variant="small" tone="secondary">
        Adding up your training…
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 180, alignItems: 'center', justifyContent: 'center' },
});
