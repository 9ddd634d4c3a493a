import { test } from 'node:test';
import { expect } from 'expect';
import * as v from 'valibot';
import { BUILT_IN_EXERCISES } from '../../src/data/exercises.js';
import { STATION_CODES } from '../../src/data/race.js';
import { EQUIPMENT, MOVEMENTS } from '../../src/data/vocabulary.js';
import { newItem, numberItems } from '../../src/domain/items/items.js';
import {
  archiveChanges,
  checkExercise,
  reasonNotToDelete,
} from '../../src/domain/library/editing.js';
import {
  BUILT_IN_LIBRARY,
  buildLibrary,
  exerciseFromAi,
  fieldsOf,
  findExercise,
} from '../../src/domain/library/library.js';
import { searchExercises } from '../../src/domain/library/search.js';
import { exerciseSections } from '../../src/domain/library/sections.js';
import { recentExerciseIds } from '../../src/domain/library/usage.js';
import { Exercise } from '../../src/domain/records/schemas.js';

const builtIn = (id) => BUILT_IN_LIBRARY.get(id);
const own = (name) => exerciseFromAi(name, { now: 1 });
const archived = (id) => archiveChanges(builtIn(id), true)[0].record;
const idsOf = (exercises) => exercises.map(({ id }) => id);
const session = (fields, ...work) => ({
  purpose: 'training',
  ...fields,
  items: numberItems(work.map(([id, values]) => newItem(builtIn(id), values))),
});

test('every built-in exercise is a valid record that its name and aliases lead to', () => {
  for (const exercise of BUILT_IN_EXERCISES) {
    expect(exercise).toMatchObject(v.parse(Exercise, exercise));
    expect(exercise.cue).toMatch(/\.$/);
    expect(Object.keys(EQUIPMENT)).toEqual(expect.arrayContaining(exercise.equipment));
    expect(Object.keys(MOVEMENTS)).toEqual(expect.arrayContaining(exercise.movements));
    for (const name of [exercise.name, ...exercise.aliases])
      expect(findExercise(BUILT_IN_LIBRARY, name)).toBe(exercise);
  }
});

test('every station has a substitute that needs no kit', () => {
  const kitless = BUILT_IN_EXERCISES.filter(({ equipment }) => equipment.length === 0);
  expect(kitless.map(({ standsInFor }) => standsInFor)).toEqual(
    expect.arrayContaining(STATION_CODES),
  );
});

test('case, plurals, hyphens and accents never make a second exercise', () => {
  for (const name of ['wall balls', 'Wall-Ball', ' WALLBALLS '])
    expect(findExercise(BUILT_IN_LIBRARY, name).id).toBe('wallBall');
  expect(findExercise(BUILT_IN_LIBRARY, 'Farmer’s Carries').id).toBe('farmersCarry');
  expect(findExercise(BUILT_IN_LIBRARY, 'constructor')).toBeNull();
  for (const [one, other] of [
    ['Devil press', 'devil-presses'],
    ['Cable fly', 'Cable flyes'],
    ['Développé', 'developpe'],
    ['Crunch', 'crunches'],
  ]) {
    expect(own(one).id).toBe(own(other).id);
  }
});

test('an exercise from the model is valid in any script, with a guessed category', () => {
  const names = [
    'Hip flexor stretch',
    'Sled drag',
    'Fartlek',
    'Leg press',
    'Bear hug',
    '深蹲',
    '硬拉',
    '💪',
  ];
  const exercises = names.map((name) => v.parse(Exercise, own(name)));
  expect(new Set(idsOf(exercises)).size).toBe(names.length);
  expect(exercises.slice(0, 5).map(({ category }) => category)).toEqual([
    'mobility',
    'station',
    'run',
    'strength',
    'conditioning',
  ]);
  expect(exercises[0].notes).toBe('Added by AI');
});

test('an edited built-in keeps its traits and still answers to its first name', () => {
  const library = buildLibrary([
    v.parse(Exercise, { ...builtIn('row'), name: 'Rudern', measure: 'time' }),
  ]);
  expect(findExercise(library, 'Row')).toMatchObject({ name: 'Rudern', erg: true, builtIn: true });
  expect(fieldsOf(library.get('row'))).toEqual(['sets', 'durationSec']);
  expect(library.size).toBe(BUILT_IN_LIBRARY.size);
});

test('search puts the likeliest exercise first, and finds substitutes by their station', () => {
  const found = (query) => idsOf(searchExercises(BUILT_IN_EXERCISES, query));
  const firsts = {
    BBJ: 'burpeeBroadJump',
    ski: 'skiErg',
    squats: 'backSquat',
    'wall-b': 'wallBall',
    'press bench': 'benchPress',
    'bench pres': 'benchPress',
  };
  for (const [query, id] of Object.entries(firsts)) expect(found(query)[0]).toBe(id);
  expect(found('sled push')).toEqual(['sledPush', 'platePush', 'wallDrive', 'bearCrawl']);
  expect(found('(*')).toEqual([]);
});

test('sections run from recent through the categories to archived, each exercise once', () => {
  const exercises = [...buildLibrary([archived('plank')]).values()];
  const recentIds = recentExerciseIds({
    logs: [session({ updatedAt: 1 }, ['bike'], ['run'])],
    sessions: [session({ updatedAt: 2 }, ['deadlift'], ['run'])],
  });
  const sections = exerciseSections(exercises, { query: '', recentIds });
  expect(sections.map(({ title }) => title).join()).toBe(
    'Recent,Run,Station,Strength,Conditioning,Mobility,Archived',
  );
  expect(idsOf(sections[0].data)).toEqual(['deadlift', 'run', 'bike']);
  expect(idsOf(sections[2].data)).toEqual([...STATION_CODES, 'race']);
  expect(sections.flatMap(({ data }) => data)).toHaveLength(exercises.length);
});

test('a name must be present, short enough and new', () => {
  const library = buildLibrary([archived('plank')]);
  const errorFor = (name) => checkExercise({ ...own('New'), name }, library).errors?.name;
  expect(errorFor(' ')).toBe('Give the exercise a name');
  expect(errorFor('a'.repeat(61))).toBe('Keep this to 60 characters');
  expect(errorFor('wall-ball')).toBe('Wall balls is already in your library');
  expect(errorFor('RDLs')).toBe(
    'That is another name for Romanian deadlift, already in your library',
  );
  expect(errorFor('Planks')).toBe('Plank is already among your archived exercises');
  expect(errorFor('Sandbag toss')).toBeUndefined();
});

test('an exercise stays editable when another device added its name too', () => {
  const twins = [own('Sled drag'), { ...own('Sled drags'), id: 'other' }];
  for (const twin of twins) expect(checkExercise(twin, buildLibrary(twins)).value).toEqual(twin);
});

test('only an unused exercise of the athlete’s own can be deleted', () => {
  const drag = own('Sled drag');
  const using = { items: [newItem(drag)] };
  const unused = { logs: [], sessions: [], templates: [] };
  expect(reasonNotToDelete(drag, unused)).toBeNull();
  expect(reasonNotToDelete(drag, { ...unused, templates: [using] })).toContain(
    'Used in 1 template',
  );
  expect(reasonNotToDelete(drag, { ...unused, logs: [using], sessions: [using, using] })).toContain(
    '2 planned sessions and 1 log',
  );
  expect(reasonNotToDelete(builtIn('row'), { ...unused, logs: [using] })).toContain('Built in');
});
