// A block week by week, under its volume strip and Plan check.
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import AddSessionSheet from '../../components/blocks/AddSessionSheet.js';
import BlockCalendar from '../../components/blocks/BlockCalendar.js';
import BlockMenu from '../../components/blocks/BlockMenu.js';
import BlockSummaryCard from '../../components/blocks/BlockSummaryCard.js';
import EmptyBlock from '../../components/blocks/EmptyBlock.js';
import GoneScreen from '../../components/blocks/GoneScreen.js';
import PlanCheckBanner from '../../components/blocks/PlanCheckBanner.js';
import RepeatWeekSheet from '../../components/blocks/RepeatWeekSheet.js';
import SessionMenu from '../../components/blocks/SessionMenu.js';
import GenerationBanner from '../../components/generation/GenerationBanner.js';
import AppButton from '../../components/kit/AppButton.js';
import Column from '../../components/kit/Column.js';
import RoundButton from '../../components/kit/RoundButton.js';
import Screen from '../../components/kit/Screen.js';
import { Routes } from '../../constants/routes.js';
import { Spacing } from '../../constants/theme.js';
import { suggestDay } from '../../domain/blocks/schedule.js';
import { coversDay, weekNumberOf } from '../../domain/calendar/weeks.js';
import { hasGaps } from '../../domain/generation/openings.js';
import { useBlockSessions } from '../../hooks/useBlocks.js';
import { useGenStatus } from '../../hooks/useGeneration.js';
import { useBlockWeeks } from '../../hooks/useBlockWeeks.js';
import { useProfile, useRecord } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';

// Below this height the pinned cards shrink, to leave the list its room.
const ROOMY_HEIGHT = 700;

function BlockDetail({ block, navigation }) {
  const blockId = block.id;
  const sessions = useBlockSessions(blockId);
  const { raceDate } = useProfile();
  const today = useToday();
  const { height, fontScale } = useWindowDimensions();
  const weeks = useBlockWeeks(block);
  const genStatus = useGenStatus(block);

  const calendar = useRef(null);
  const [weekInView, setWeekInView] = useState(() =>
    coversDay(block, today) ? weekNumberOf(block, today) : 1,
  );
  const shownWeek = Math.min(weekInView, weeks.length);
  const [lastAddedDay, setLastAddedDay] = useState(null);
  const [menuSessionId, setMenuSessionId] = useState(null);
  const [sheet, setSheet] = useState({});
  const closeSheet = () => setSheet({});

  const actions = {
    open: ({ id }) => navigation.navigate(Routes.SessionEditor, { blockId, sessionId: id }),
    add: (weekNumber) => setSheet({ name: 'add', weekNumber }),
    repeat: (weekNumber) => setSheet({ name: 'repeat', weekNumber }),
    showMenu({ id }) {
      setMenuSessionId(id);
      setSheet({ name: 'session' });
    },
  };

  function followAdded(day) {
    closeSheet();
    setLastAddedDay(day);
    if (!coversDay(block, day) || weekNumberOf(block, day) === shownWeek) return;
    setWeekInView(weekNumberOf(block, day));
    calendar.current?.jumpTo(weekNumberOf(block, day));
  }

  const sheetWeek = weeks[sheet.weekNumber - 1];
  const menuSession = sessions.find((session) => session.id === menuSessionId);
  const unfinished = genStatus === 'generating' || hasGaps({ genStatus });
  const compact = unfinished || height / fontScale < ROOMY_HEIGHT;
  // Half a plan would be faulted for what is still to write. The menu leads to the check anyway.
  const showsCheck = sessions.length > 0 && !unfinished;

  const header = (
    <Column gap="sm" style={styles.header}>
      <BlockSummaryCard
        {...{ block, sessions, weeks, shownWeek, compact }}
        onJump={(weekNumber) => calendar.current.jumpTo(weekNumber)}
      />
      <GenerationBanner block={block} />
      {showsCheck && <PlanCheckBanner block={block} sessions={sessions} compact={compact} />}
    </Column>
  );

  return (
    <Screen
      title={block.name}
      scroll={false}
      header={header}
      action={
        <RoundButton
          icon="ellipsis-horizontal"
          label="Block options"
          onPress={() => setSheet({ name: 'block' })}
        />
      }
      footer={<AppButton icon="add" label="Add session" onPress={() => actions.add(shownWeek)} />}
    >
      {sessions.length === 0 ? (
        <EmptyBlock block={block} />
      ) : (
        <BlockCalendar
          ref={calendar}
          onShowWeek={setWeekInView}
          {...{ weeks, shownWeek, actions }}
        />
      )}
      <BlockMenu visible={sheet.name === 'block'} onClose={closeSheet} {...{ block, sessions }} />
      {menuSession && (
        <SessionMenu
          visible={sheet.name === 'session'}
          session={menuSession}
          onClose={closeSheet}
        />
      )}
      {sheet.name === 'repeat' && sheetWeek && (
        <RepeatWeekSheet source={sheetWeek} onClose={closeSheet} {...{ block, sessions, weeks }} />
      )}
      {sheet.name === 'add' && sheetWeek && (
        <AddSessionSheet
          firstDay={suggestDay(sheetWeek, { today, raceDate, lastAddedDay })}
          block={block}
          onChosen={followAdded}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export default function BlockDetailScreen({ navigation, route }) {
  const block = useRecord('blocks', route.params.blockId);
  return block ? <BlockDetail block={block} navigation={navigation} /> : <GoneScreen />;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: Spacing.gutter, paddingBottom: Spacing.xs },
});
