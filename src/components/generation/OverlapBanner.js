// Warns that an outline would come on top of another block's sessions.
import uniq from 'lodash/uniq.js';
import { sessionsAlongside } from '../../domain/generation/outlining.js';
import { useRecordList, useRecords } from '../../hooks/useRecords.js';
import { countOf, listOf } from '../../utils/words.js';
import Banner from '../kit/Banner.js';

export default function OverlapBanner({ blockId, outline }) {
  const blocks = useRecords('blocks');
  const sessions = useRecordList('plannedSessions');
  const alongside = sessionsAlongside(outline, { blockId, blocks, sessions });
  if (alongside.length === 0) return null;

  const names = uniq(alongside.map((session) => `“${blocks.get(session.blockId).name}”`));
  return (
    <Banner
      icon="layers"
      title={`These dates already hold ${countOf(alongside.length, 'session')}`}
      detail={`This block comes on top of ${listOf(names)}. To change what is there, replan that instead.`}
    />
  );
}
