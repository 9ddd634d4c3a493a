// What the plan rules find in a block.
import { checkPlan } from '../domain/plan/planCheck.js';
import { useAthleteFacts } from './useGeneration.js';
import { useProfile, useItemFormat } from './useRecords.js';

export function usePlanCheck(block, sessions) {
  const { planPrefs } = useProfile();
  const facts = useAthleteFacts();
  const itemFormat = useItemFormat();
  return checkPlan({ block, sessions, ...itemFormat, options: { ...planPrefs, ...facts } });
}
