// A block's sessions, week by week.
import { buildWeeks } from '../domain/blocks/calendar.js';
import { useBlockSessions } from './useBlocks.js';
import { useAthleteFacts } from './useGeneration.js';
import { useLibrary } from './useRecords.js';

export function useBlockWeeks(block) {
  const sessions = useBlockSessions(block.id);
  const library = useLibrary();
  const { paces } = useAthleteFacts();
  return buildWeeks({ block, sessions, library, paces });
}
