// Offers a name that the library lacks as a new exercise, or an archived namesake back.
import upperFirst from 'lodash/upperFirst.js';
import { useEffect, useEffectEvent, useState } from 'react';
import { CATEGORIES, MEASURES } from '../../data/vocabulary.js';
import { archiveChanges, checkExercise } from '../../domain/library/editing.js';
import { guessKind } from '../../domain/library/guess.js';
import { findExercise } from '../../domain/library/library.js';
import { put } from '../../domain/records/changes.js';
import { useNewRecord } from '../../hooks/useNewRecord.js';
import { useLibrary } from '../../hooks/useRecords.js';
import { useSave } from '../../hooks/useSave.js';
import FieldError from '../fields/FieldError.js';
import AppButton from '../kit/AppButton.js';
import Banner from '../kit/Banner.js';

export default function NewExerciseCard({ name, onPick }) {
  const library = useLibrary();
  const save = useSave();
  const stamp = useNewRecord();
  const [savedId, setSavedId] = useState(null);

  // Picked a render after the save, when the caller's library holds the exercise too.
  const pickSaved = useEffectEvent(() => onPick(library.get(savedId)));
  useEffect(() => {
    if (savedId) pickSaved();
  }, [savedId]);

  const namesake = findExercise(library, name);
  if (namesake && !namesake.archived) return null;

  async function saveAndPick(changes, message) {
    if (await save(changes, { message })) setSavedId(changes[0].record.id);
  }

  if (namesake) {
    return (
      <Banner tone="accent" icon="archive" title={`${namesake.name} is archived`}>
        <AppButton
          kind="secondary"
          label="Restore and add"
          onPress={() => saveAndPick(archiveChanges(namesake, false), 'Exercise restored')}
        />
      </Banner>
    );
  }

  const { value, errors } = checkExercise(
    { ...stamp, name: upperFirst(name), ...guessKind(name) },
    library,
  );
  if (errors) return <FieldError>{errors.name}</FieldError>;
  return (
    <Banner
      tone="accent"
      icon="add-circle"
      title={`New exercise: ${value.name}`}
      detail={`${CATEGORIES[value.category]}, measured by ${MEASURES[value.measure].toLowerCase()}. You can change that in Library.`}
    >
      <AppButton
        kind="secondary"
        label="Create and add"
        onPress={() => saveAndPick([put('exercises', value)], 'Added to your library')}
      />
    </Banner>
  );
}
