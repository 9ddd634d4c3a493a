// The Plan tab: every block, the ones under way first.
import BlockCard from '../../components/blocks/BlockCard.js';
import AppButton from '../../components/kit/AppButton.js';
import CardList from '../../components/kit/CardList.js';
import EmptyState from '../../components/kit/EmptyState.js';
import Screen from '../../components/kit/Screen.js';
import { Routes } from '../../constants/routes.js';
import { inPlanOrder } from '../../domain/blocks/status.js';
import { useRecordList } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';

export default function PlanScreen({ navigation }) {
  const blocks = inPlanOrder(useRecordList('blocks'), useToday());
  const open = (blockId) => navigation.navigate(Routes.BlockDetail, { blockId });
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
      <CardList data={blocks} renderItem={({ item }) => <BlockCard block={item} onOpen={open} />} />
    </Screen>
  );
}
