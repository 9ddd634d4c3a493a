// Every exercise, by category or by search.
import upperFirst from 'lodash/upperFirst.js';
import { useState } from 'react';
import AppButton from '../../components/kit/AppButton.js';
import EmptyState from '../../components/kit/EmptyState.js';
import Screen from '../../components/kit/Screen.js';
import ExerciseList from '../../components/library/ExerciseList.js';
import ExerciseSearch from '../../components/library/ExerciseSearch.js';
import ShelfChips from '../../components/library/ShelfChips.js';
import { Routes } from '../../constants/routes.js';
import { exerciseSections } from '../../domain/library/sections.js';
import { useAfterPaint } from '../../hooks/useAfterPaint';
import { useLibrary } from '../../hooks/useRecords.js';

const isOnShelf = ({ category, archived }, shelf) =>
  shelf === 'all' || shelf === (archived ? 'archived' : category);

const NO_MATCH = (
  <EmptyState
    icon="search"
    title="No exercise found"
    message="Try another word, or add it as your own."
  />
);
const NONE_HERE = (
  <EmptyState
    icon="search"
    title="Nothing here"
    message="Choose All to look through your whole library."
  />
);
const NONE_ARCHIVED = (
  <EmptyState
    icon="archive-outline"
    title="Nothing archived"
    message="Archive an exercise to take it out of the pickers and keep its history."
  />
);

function emptyState(shelf, query) {
  if (shelf === 'all') return NO_MATCH;
  return shelf === 'archived' && !query ? NONE_ARCHIVED : NONE_HERE;
}

export default function LibraryScreen({ navigation }) {
  const library = useLibrary();
  const [shelf, setShelf] = useState('all');
  const [typed, setTyped] = useState('');
  const query = useAfterPaint(typed).trim();

  const exercises = [...library.values()].filter((exercise) => isOnShelf(exercise, shelf));
  const sections = exerciseSections(exercises, { query });

  const open = ({ id }) => navigation.navigate(Routes.ExerciseDetail, { exerciseId: id });
  const add = () =>
    navigation.navigate(Routes.ExerciseForm, {
      name: sections.length > 0 ? '' : upperFirst(query),
    });

  return (
    <Screen
      tab
      title="Library"
      scroll={false}
      footer={<AppButton icon="add" label="Add exercise" onPress={add} />}
    >
      <ExerciseSearch value={typed} onChange={setTyped} />
      <ShelfChips value={shelf} onChange={setShelf} />
      <ExerciseList
        key={shelf}
        query={query}
        sections={sections}
        onPress={open}
        ListEmptyComponent={emptyState(shelf, query)}
      />
    </Screen>
  );
}
