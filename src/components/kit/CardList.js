// A virtualised list of cards, with the page's gutter and gaps.
import { FlatList, StyleSheet, View } from 'react-native';
import { Spacing } from '../../constants/theme.js';

const Gap = () => <View style={styles.gap} />;

export default function CardList(props) {
  return (
    <FlatList
      initialNumToRender={3}
      maxToRenderPerBatch={4}
      windowSize={7}
      tabIndex={0}
      showsVerticalScrollIndicator={false}
      ItemSeparatorComponent={Gap}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: Spacing.gutter, paddingBottom: Spacing.xl },
  gap: { height: Spacing.md },
});
