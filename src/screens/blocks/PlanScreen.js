// The Plan tab: a calendar over every block and log, or the list of blocks.
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import BlockList from '../../components/blocks/BlockList.js';
import Segments from '../../components/fields/Segments.js';
import AppButton from '../../components/kit/AppButton.js';
import RoundButton from '../../components/kit/RoundButton.js';
import Row from '../../components/kit/Row.js';
import Screen from '../../components/kit/Screen.js';
import MonthCalendar from '../../components/month/MonthCalendar.js';
import { Routes } from '../../constants/routes.js';
import { Spacing } from '../../constants/theme.js';
import { useRemembered } from '../../hooks/useRemembered.js';

const VIEWS = { calendar: 'Calendar', blocks: 'Blocks' };

export default function PlanScreen({ navigation }) {
  const [view, setView] = useRemembered('planView', 'blocks');
  const [menuOpen, setMenuOpen] = useState(false);
  const newBlock = () => navigation.navigate(Routes.BlockForm);
  const pastePlan = () => navigation.navigate(Routes.PastePlan);
  const isCalendar = view === 'calendar';

  const menu = {
    title: 'Add to your plan',
    visible: menuOpen,
    onClose: () => setMenuOpen(false),
    actions: [
      { icon: 'calendar', title: 'New block', onPress: newBlock },
      { icon: 'clipboard-outline', title: 'Paste a plan', onPress: pastePlan },
    ],
  };

  return (
    <Screen
      tab
      title="Plan"
      scroll={false}
      action={
        isCalendar && (
          <RoundButton icon="add" label={menu.title} onPress={() => setMenuOpen(true)} />
        )
      }
      header={
        <Segments
          hideLabel
          label="View"
          choices={VIEWS}
          value={view}
          onChange={setView}
          style={styles.views}
        />
      }
      footer={
        !isCalendar && (
          <Row>
            <AppButton grow kind="secondary" label="Paste a plan" onPress={pastePlan} />
            <AppButton grow label="New block" onPress={newBlock} />
          </Row>
        )
      }
    >
      {isCalendar ? <MonthCalendar menu={menu} /> : <BlockList />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  views: { paddingHorizontal: Spacing.gutter, paddingBottom: Spacing.sm },
});
