// The training that suggestions and changes of plan are worked out from.
import pick from 'lodash/pick.js';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { suggestionFor } from '../domain/suggestions/suggestions.js';
import { trainingOf } from '../domain/suggestions/training.js';
import { useAfterPaint } from './useAfterPaint';
import { scoreboardOf, useScoreboardInputs } from './useScoreboard.js';
import { useStoreState } from './useStores.js';
import { useToday } from './useToday.js';
import { useStartedSessionIds } from './useUnfinishedLogs.js';

const KINDS = ['profile', 'targets', 'exercises', 'blocks', 'plannedSessions', 'loggedSessions'];

function useSources() {
  const records = useStoreState(
    'records',
    useShallow((state) => pick(state, KINDS)),
  );
  const today = useToday();
  const athlete = useScoreboardInputs();
  // As text, so that typing in any draft does not work everything out again.
  const started = [...useStartedSessionIds()].join();
  return { records, today, athlete, startedIds: new Set(started.split(',')) };
}

const trainingFrom = ({ athlete, ...sources }) =>
  trainingOf({ ...sources, scoreboard: scoreboardOf(athlete) });

export const useWholeTraining = () => trainingFrom(useSources());

/** Today's `suggestion`, or null. It `isKnown` only after the screen has been drawn. */
export function useSuggestion() {
  const sources = useAfterPaint(useSources(), null);
  return { isKnown: Boolean(sources), suggestion: sources && suggestionFor(trainingFrom(sources)) };
}

/** { training, hold(isHeld) }. A preview is held while it is applied, so that it leaves as it was. */
export function usePreviewedTraining() {
  const live = useWholeTraining();
  const [held, setHeld] = useState(null);
  return { training: held ?? live, hold: (isHeld) => setHeld(isHeld ? live : null) };
}
