// The fields of a new or existing exercise, kept as a draft until it is saved.
import { useNavigation } from '@react-navigation/native';
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import { useRef, useState } from 'react';
import { Routes } from '../../constants/routes.js';
import { STATIONS } from '../../data/race.js';
import { CATEGORIES, MEASURES } from '../../data/vocabulary.js';
import { checkExercise, namesakeOf } from '../../domain/library/editing.js';
import { guessKind } from '../../domain/library/guess.js';
import { put } from '../../domain/records/changes.js';
import { useDraft } from '../../hooks/useDraft.js';
import { useNewRecord } from '../../hooks/useNewRecord.js';
import { useLibrary } from '../../hooks/useRecords.js';
import { useSave } from '../../hooks/useSave.js';
import Segments from '../fields/Segments.js';
import SelectField from '../fields/SelectField.js';
import TextField from '../fields/TextField.js';
import AppButton from '../kit/AppButton.js';
import DraftBanner from '../kit/DraftBanner.js';
import Screen from '../kit/Screen.js';
import TextButton from '../kit/TextButton.js';

const STATION_CHOICES = { none: 'No station', ...mapValues(STATIONS, 'label') };

// A new exercise's category and measure follow its name until the athlete chooses them.
// The write id lets `commit` notice a version that another device saves meanwhile.
const formFor = (exercise, name) =>
  exercise
    ? pick(exercise, 'name', 'category', 'measure', 'stationCode', 'notes', 'writeId')
    : { name, stationCode: null, notes: '' };

export default function ExerciseForm({ exercise, suggestedName = '' }) {
  const navigation = useNavigation();
  const library = useLibrary();
  const save = useSave();
  const scroll = useRef(null);
  const stamp = useNewRecord();
  const [tried, setTried] = useState(false);
  const draft = useDraft(
    `exercise/${exercise?.id ?? 'new'}`,
    (before) => formFor(exercise, suggestedName || (before?.name ?? '')),
    { record: exercise, chosen: suggestedName ? { name: suggestedName } : {} },
  );

  const edited = { ...stamp, ...guessKind(draft.form.name), ...exercise, ...draft.form };
  const { value, errors = {} } = checkExercise(edited, library);
  const namesake = namesakeOf(edited, library);
  const bind = (field) => ({
    value: edited[field],
    onChange: (typed) => draft.change({ [field]: typed }),
  });

  async function submit() {
    setTried(true);
    if (errors.name) scroll.current.scrollTo({ y: 0 });
    if (value && (await save([put('exercises', value)], { message: 'Exercise saved' }))) {
      draft.finish();
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={exercise ? 'Edit exercise' : 'New exercise'}
      scrollRef={scroll}
      footer={<AppButton label="Save" onPress={submit} />}
    >
      <DraftBanner draft={draft} />
      <TextField
        label="Name"
        placeholder="Sandbag clean"
        error={(tried || edited.name !== '') && errors.name}
        {...bind('name')}
      />
      {namesake && (
        <TextButton
          icon="arrow-forward"
          label={`Open ${namesake.name}`}
          onPress={() => navigation.push(Routes.ExerciseDetail, { exerciseId: namesake.id })}
        />
      )}
      <SelectField label="Category" choices={CATEGORIES} {...bind('category')} />
      <Segments
        label="Default measure"
        hint="The fields that come first. You can always add the others."
        choices={MEASURES}
        {...bind('measure')}
      />
      {!exercise?.builtIn && (
        <SelectField
          label="Substitute for"
          hint="It covers that station in a plan, but never sets its time."
          choices={STATION_CHOICES}
          value={edited.stationCode ?? 'none'}
          onChange={(code) => draft.change({ stationCode: code === 'none' ? null : code })}
        />
      )}
      <TextField
        multiline
        label="Notes"
        placeholder="Set-up, cues, or which machine"
        error={errors.notes}
        {...bind('notes')}
      />
    </Screen>
  );
}
