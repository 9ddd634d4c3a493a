// The inside of the exercise picker. It mounts as the sheet opens, so each search starts afresh.
import { useState } from 'react';
import { exerciseSections } from '../../domain/library/sections.js';
import { recentExerciseIds } from '../../domain/library/usage.js';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useLibrary, useLogs, useRecordList } from '../../hooks/useRecords.js';
import EmptyState from '../kit/EmptyState.js';
import ExerciseList from './ExerciseList.js';
import ExerciseSearch from './ExerciseSearch.js';
import NewExerciseCard from './NewExerciseCard.js';

const MOST_IN_USE = 3;

export default function PickerBody({ only, inUse = [], onPick }) {
  const library = useLibrary();
  const logs = useLogs();
  const sessions = useRecordList('plannedSessions');
  // Fixed while the sheet is open, so that a sync never moves a row from under a thumb.
  const [recentIds] = useState(() => [
    ...new Set([...inUse.slice(0, MOST_IN_USE), ...recentExerciseIds({ logs, sessions })]),
  ]);
  const [typed, setTyped] = useState('');
  const query = useAfterPaint(typed).trim();

  const offered = [...library.values()].filter(({ id, archived }) =>
    only ? only.has(id) : !archived,
  );
  const list = (
    <ExerciseList
      query={query}
      sections={exerciseSections(offered, { query, recentIds })}
      actionIcon={only ? 'chevron-forward' : 'add'}
      onPress={onPick}
      ListEmptyComponent={
        only && (
          <EmptyState
            icon="search"
            title="No exercise found"
            message="Only exercises that you have logged are listed here."
          />
        )
      }
      ListFooterComponent={!only && query ? <NewExerciseCard name={query} onPick={onPick} /> : null}
    />
  );

  return (
    <>
      <ExerciseSearch
        value={typed}
        onChange={setTyped}
        placeholder={only ? 'Search exercises' : 'Search or add new'}
      />
      {list}
    </>
  );
}
