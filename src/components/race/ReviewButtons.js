// "Plan what’s next" beside a lesser action, which the other props describe.
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Routes } from '../../constants/routes.js';
import AppButton from '../kit/AppButton.js';
import Row from '../kit/Row.js';

export default function ReviewButtons({ logId, ...lesser }) {
  const navigation = useNavigation();
  return (
    <Row wrap>
      <AppButton kind="secondary" style={styles.fills} {...lesser} />
      <AppButton
        label="Plan what’s next"
        style={styles.fills}
        onPress={() => navigation.navigate(Routes.NextGoal, { logId })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ fills: { flexGrow: 1 } });
