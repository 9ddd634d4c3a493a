// The outline week by week. It follows the newest session until the athlete scrolls for themselves.
import { useEffect, useRef } from 'react';
import { Size } from '../../constants/theme.js';
import { PHASES } from '../../data/vocabulary.js';
import { useMotion } from '../../hooks/useMotion.js';
import CardList from '../kit/CardList.js';
import SectionTitle from '../kit/SectionTitle.js';
import SlotRow from './SlotRow.js';

const rowsOf = (weeks) =>
  weeks.flatMap(({ number, phase, entries }) => [
    {
      id: `week-${number}`,
      heading: [`Week ${number}`, PHASES[phase]].filter(Boolean).join(' · '),
    },
    ...entries,
  ]);

export default function SlotList({ weeks, newestId, nextDay, onOpen }) {
  const list = useRef(null);
  const scroll = useRef({ follows: true, furthest: 0 });
  const animated = useMotion().duration > 0;
  const rows = rowsOf(weeks);
  const newestIndex = rows.findIndex(({ id }) => id === newestId);

  useEffect(() => {
    if (newestIndex < 0 || !scroll.current.follows) return;
    list.current.scrollToIndex({ index: newestIndex, viewPosition: 0.7, animated });
  }, [newestIndex, animated]);

  function notePosition({ nativeEvent: { contentOffset } }) {
    scroll.current.furthest = Math.max(scroll.current.furthest, contentOffset.y);
    if (contentOffset.y < scroll.current.furthest - Size.touch) scroll.current.follows = false;
  }

  const renderRow = ({ item, index }) =>
    item.heading ? (
      <SectionTitle small title={item.heading} />
    ) : (
      <SlotRow
        session={item.session}
        slot={item.slot}
        skipped={item.skipped}
        isNewest={index === newestIndex}
        isNext={item.date === nextDay}
        onOpen={onOpen}
      />
    );

  return (
    <CardList
      ref={list}
      role="group"
      aria-label="Sessions"
      data={rows}
      renderItem={renderRow}
      initialNumToRender={10}
      maxToRenderPerBatch={10}
      windowSize={3}
      scrollEventThrottle={50}
      onScroll={notePosition}
      onScrollBeginDrag={() => {
        scroll.current.follows = false;
      }}
      onScrollToIndexFailed={() => list.current.scrollToEnd({ animated })}
    />
  );
}
