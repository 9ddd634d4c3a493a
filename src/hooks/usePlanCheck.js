// What the plan rules find in a block, seen beside every other.
import { checkPlan } from '../domain/plan/planCheck.js';
import { useAthleteFacts } from './useGeneration.js';
import { useItemFormat, useProfile, useRecordList } from './useRecords.js';

export function usePlanCheck(block, sessions) {
  const { planPrefs } = useProfile();
  const facts = useAthleteFacts();
  const itemFormat = useItemFormat();
  const others = useRecordList('plannedSessions').filter(({ blockId }) => blockId !== block.id);
  return checkPlan({ block, sessions, others, ...itemFormat, options: { ...planPrefs, ...facts } });
}
