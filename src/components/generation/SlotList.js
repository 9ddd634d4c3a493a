// The outline week by week. It follows the newest session until the athlete scrolls for themselves.
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, View, useWindowDimensions } from 'react-native';
import { Size, Spacing } from '../../constants/theme.js';
import { PHASES } from '../../data/vocabulary.js';
import { useMotion } from '../../hooks/useMotion.js';
import { stackRows } from '../blocks/calendarRows.js';
import SectionTitle from '../kit/SectionTitle.js';
import SlotRow from './SlotRow.js';

const rowsOf = ({ number, phase, days }) => [
  {
    id: `week-${number}`,
    size: 'overline',
    heading: [`Week ${number}`, PHASES[phase]].filter(Boolean).join(' · '),
  },
  ...days.map((day) => ({ ...day, size: 'day' })),
];

// Each prop is named, since a rest would be a new object and draw every row again at each scroll.
function ListedRow({ heading, length, date, session, slot, skipped, isNewest, isNext, onOpen }) {
  return (
    <View style={[styles.row, { minHeight: length }]}>
      {heading ? (
        <SectionTitle small title={heading} />
      ) : (
        <SlotRow {...{ date, session, slot, skipped, isNewest, isNext, onOpen }} />
      )}
    </View>
  );
}

export default function SlotList({ weeks, nextDay, onOpen }) {
  const list = useRef(null);
  const scroll = useRef({ follows: true, furthest: 0, followedAt: 0 });
  const { duration } = useMotion();
  const rows = stackRows(weeks.flatMap(rowsOf), useWindowDimensions().fontScale);
  // Later weeks can land first, and following those would throw the list to and fro.
  const newestIndex = rows.findLastIndex(({ session, date }) => session && date < nextDay);

  useEffect(() => {
    if (newestIndex < 0 || !scroll.current.follows) return;
    // In a burst each glide would cut the last one short, and the list would fall behind.
    const animated = duration > 0 && Date.now() - scroll.current.followedAt > 2 * duration;
    scroll.current.followedAt = Date.now();
    list.current.scrollToIndex({ index: newestIndex, viewPosition: 0.7, animated });
  }, [newestIndex, duration]);

  function notePosition({ nativeEvent: { contentOffset } }) {
    scroll.current.furthest = Math.max(scroll.current.furthest, contentOffset.y);
    if (contentOffset.y < scroll.current.furthest - Size.touch) scroll.current.follows = false;
  }

  const drawRow = ({ item: { heading, length, date, session, slot, skipped }, index }) => (
    <ListedRow
      isNewest={index === newestIndex}
      isNext={Boolean(slot) && date === nextDay}
      {...{ heading, length, date, session, slot, skipped, onOpen }}
    />
  );

  return (
    <FlatList
      ref={list}
      role="group"
      aria-label="Sessions"
      tabIndex={0}
      data={rows}
      renderItem={drawRow}
      getItemLayout={(_, index) => rows[index]}
      initialNumToRender={10}
      // Every drawn row costs something each time a session lands.
      windowSize={nextDay ? 2 : 5}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={50}
      onScroll={notePosition}
      onScrollBeginDrag={() => {
        scroll.current.follows = false;
      }}
    />
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center', paddingHorizontal: Spacing.gutter, paddingBottom: Spacing.sm },
});
