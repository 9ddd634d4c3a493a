// Every block, the ones under way first.
import { useNavigation } from '@react-navigation/native';
import { Routes } from '../../constants/routes.js';
import { inPlanOrder } from '../../domain/blocks/status.js';
import { useRecordList } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import AppButton from '../kit/AppButton.js';
import CardList from '../kit/CardList.js';
import EmptyState from '../kit/EmptyState.js';
import FormScroll from '../kit/FormScroll.js';
import BlockCard from './BlockCard.js';

export default function BlockList() {
  const navigation = useNavigation();
  const blocks = inPlanOrder(useRecordList('blocks'), useToday());
  const open = (blockId) => navigation.navigate(Routes.BlockDetail, { blockId });

  if (blocks.length > 0) {
    return (
      <CardList data={blocks} renderItem={({ item }) => <BlockCard block={item} onOpen={open} />} />
    );
  }
  return (
    <FormScroll>
      <EmptyState
        icon="calendar"
        title="Create your first block"
        message="A block is the weeks up to a race. Plan it yourself, paste your coach’s, or have it built for you."
      >
        <AppButton
          kind="text"
          icon="construct-outline"
          label="Build it for me"
          onPress={() => navigation.navigate(Routes.GenerateAsk, { mode: 'build' })}
        />
      </EmptyState>
    </FormScroll>
  );
}
