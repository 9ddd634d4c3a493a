// The top of the conversation while an earlier page loads, or fails to.
import { StyleSheet } from 'react-native';
import AppButton from '../kit/AppButton.js';
import Banner from '../kit/Banner.js';
import WaitingDots from '../kit/WaitingDots.js';

export default function EarlierMessages({ loading, error, onLoad }) {
  if (loading) return <WaitingDots label="Loading earlier messages" style={styles.dots} />;
  if (!error) return null;
  return (
    <Banner icon="cloud-offline" title={error}>
      <AppButton kind="secondary" label="Load earlier messages" onPress={onLoad} />
    </Banner>
  );
}

const styles = StyleSheet.create({ dots: { alignSelf: 'center' } });
