// The Plan tab: every block, the ones under way first.
import { useCallback } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import BlockCard from '../../components/blocks/BlockCard.js';
import AppButton from '../../components/kit/AppButton.js';
import EmptyState from '../../components/kit/EmptyState.js';
import Screen from '../../components/kit/Screen.js';
import { Routes } from '../../constants/routes.js';
import { Spacing } from '../../constants/theme.js';
import { inPlanOrder } from '../../domain/blocks/status.js';
import { useRecordList } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';

export default function PlanScreen({ navigation }) {
  const blocks = inPlanOrder(useRecordList('blocks'), useToday());
  const open = useCallback(
    (blockId) => navigation.navigate(Routes.BlockDetail, { blockId }),
    [navigation],
  );
  const newBlock = (
    <AppButton icon="add" label="New block" onPress={() => navigation.navigate(Routes.BlockForm)} />
  );

  if (blocks.length === 0) {
    return (
      <Screen tab title="Plan">
        <EmptyState
          icon="calendar"
          title="Create your first block"
          message="A block is the weeks up to a race. Fill it from templates, or have AI write it for you."
        >
          {newBlock}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen tab title="Plan" scroll={false} footer={newBlock}>
      <FlatList
        data={blocks}
        renderItem={({ item }) => <BlockCard block={item} onOpen={open} />}
        initialNumToRender={5}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: Spacing.md, paddingHorizontal: Spacing.gutter, paddingBottom: Spacing.sm },
});
