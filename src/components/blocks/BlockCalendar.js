// A block's weeks and sessions as a virtualised list. Its ref has `jumpTo(weekNumber)`.
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Spacing } from '../../constants/theme.js';
import { sessionState } from '../../domain/blocks/status.js';
import { useSessionLogs } from '../../hooks/useBlocks.js';
import { useProfile } from '../../hooks/useRecords.js';
import { useToday } from '../../hooks/useToday.js';
import { layOutCalendar } from './calendarRows.js';
import CalendarSession from './CalendarSession.js';
import RaceDayRow from './RaceDayRow.js';
import WeekHeading from './WeekHeading.js';

// A week counts as the one shown a little before its heading reaches the top.
const LEAD = 60;

export default function BlockCalendar({ ref, weeks, shownWeek, actions, onShowWeek }) {
  const list = useRef(null);
  const today = useToday();
  const logs = useSessionLogs();
  const { raceDate } = useProfile();
  const { fontScale, height: windowHeight } = useWindowDimensions();
  const [height, setHeight] = useState(windowHeight);

  const { rows, headings, lastWeekHeight } = layOutCalendar(weeks, { raceDate, fontScale });
  const [firstIndex, setFirstIndex] = useState(() => headings[shownWeek - 1].index);

  useImperativeHandle(ref, () => ({
    jumpTo: (weekNumber) =>
      list.current.scrollToOffset({ offset: headings[weekNumber - 1].offset, animated: false }),
  }));

  // A change to the weeks above would otherwise slide another week into view.
  const drawn = useRef(headings);
  useEffect(() => {
    const { offset } = headings[shownWeek - 1];
    if (offset !== drawn.current[shownWeek - 1]?.offset) {
      list.current.scrollToOffset({ offset, animated: false });
    }
    drawn.current = headings;
  }, [headings, shownWeek]);

  function follow({ nativeEvent }) {
    const top = Math.max(0, nativeEvent.contentOffset.y);
    // At offset 0 the web list takes its first scroll as still to come, and draws nothing new.
    if (top === 0) setFirstIndex(0);
    onShowWeek(headings.findLast((heading) => heading.offset <= top + LEAD).week.number);
  }

  const drawRow = ({ item: { week, beforeGap, session, day, length } }) => (
    <View style={[styles.row, { minHeight: length }]}>
      {week && (
        <WeekHeading
          week={week}
          beforeGap={beforeGap}
          onAdd={() => actions.add(week.number)}
          onRepeat={() => actions.repeat(week.number)}
        />
      )}
      {session && (
        <CalendarSession
          session={session}
          state={sessionState(session, { today, logged: logs.has(session.id) })}
          onOpen={() => actions.open(session)}
          onMenu={() => actions.showMenu(session)}
        />
      )}
      {day && !session && <RaceDayRow day={day} />}
    </View>
  );

  return (
    <FlatList
      ref={list}
      role="region"
      aria-label="Weeks"
      data={rows}
      renderItem={drawRow}
      getItemLayout={(_, index) => rows[index]}
      initialScrollIndex={Math.min(firstIndex, rows.length - 1)}
      initialNumToRender={6}
      windowSize={5}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={50}
      onScroll={follow}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
      // Room for the last week to reach the top like any other.
      ListFooterComponent={<View style={{ height: Math.max(0, height - lastWeekHeight) }} />}
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: Spacing.gutter, paddingBottom: Spacing.sm },
});
