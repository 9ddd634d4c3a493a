import { test } from 'node:test';
import { expect } from 'expect';
import { checkExercise } from '../../src/domain/library/editing.js';
import {
  buildLibrary,
  exerciseFromAi,
  findExercise,
  matchExercise,
} from '../../src/domain/library/library.js';
import { exerciseSections } from '../../src/domain/library/sections.js';

const own = (name) => ({ ...exerciseFromAi(name, { now: 1 }), id: 'mine' });
const found = (library, query) =>
  exerciseSections([...library.values()], { query }).flatMap(({ data }) =>
    data.map(({ id }) => id),
  );

for (const name of ['Dumbbell snatches', 'DB snatch']) {
  test(`an athlete’s own “${name}” stands in place of the built-in that came later`, () => {
    const library = buildLibrary([own(name)]);
    expect(found(library, 'dumbbell snatch')).toEqual(['mine']);
    expect(findExercise(library, 'Dumbbell snatch')).toMatchObject({
      id: 'mine',
      name,
      builtIn: false,
      equipment: ['weights'],
    });
    expect(checkExercise({ ...own(name), notes: 'Left first' }, library).errors).toBeUndefined();
    expect(library.get('dumbbellSnatch').name).toBe('Dumbbell snatch');
  });
}

test('the built-in is back once the athlete’s own has another name', () => {
  expect(found(buildLibrary([own('Odd lift')]), 'dumbbell snatch')).toEqual(['dumbbellSnatch']);
});

test('a name with its kit in brackets finds the exercise that uses that kit', () => {
  const idOf = (name) => matchExercise(buildLibrary([]), name)?.id ?? null;
  expect(idOf('Squat (Barbell)')).toBe('backSquat');
  expect(idOf('Squat (Bodyweight)')).toBe('airSquat');
  expect(idOf('Bench Press (Dumbbell)')).toBe('dumbbellBenchPress');
  expect(idOf('Lat Pulldown (Cable)')).toBe('latPulldown');
  expect(idOf('Pull Up (Assisted)')).toBe('assistedPullUp');
  expect(idOf('Rowing (Machine)')).toBe('row');
  expect(idOf('Squat (Smith Machine)')).toBeNull();
});
