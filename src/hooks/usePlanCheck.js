// What the plan rules find in a block.
import { useMemo } from 'react';
import { checkPlan } from '../domain/plan/planCheck.js';
import { useAthleteFacts } from './useGeneration.js';
import { useProfile, useView } from './useRecords.js';

export function usePlanCheck(block, sessions) {
  const { planPrefs } = useProfile();
  const facts = useAthleteFacts();
  const view = useView();
  return useMemo(
    () => checkPlan({ block, sessions, ...view, options: { ...planPrefs, ...facts } }),
    [block, sessions, view, planPrefs, facts],
  );
}
