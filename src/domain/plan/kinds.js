// The kinds of session an outline is made of.

const kind = (label, type, values) => ({
  label,
  type,
  purpose: 'training',
  intensity: 'easy',
  zone: 'easy',
  ...values,
});
const hard = (zone, purpose = 'training') => ({ intensity: 'hard', zone, purpose });

/** `zone` is the pace of the session's main running. */
export const SLOT_KINDS = {
  easyRun: kind('Easy run', 'run'),
  longRun: kind('Long easy run', 'run'),
  progressionRun: kind('Long run, strong finish', 'run', { intensity: 'moderate' }),
  threshold: kind('Threshold run', 'run', hard('threshold')),
  intervals: kind('Intervals', 'run', hard('interval')),
  compromised: kind('Compromised run', 'compromisedRun', hard('compromised')),
  steadyCompromised: kind('Steady compromised run', 'compromisedRun', {
    intensity: 'moderate',
    zone: 'compromised',
  }),
  stations: kind('Station work', 'stations', { intensity: 'moderate' }),
  easyErgs: kind('Easy run and ergs', 'mixed'),
  strength: kind('Strength', 'strength', { intensity: 'moderate' }),
  runAndStrength: kind('Easy run and strength', 'mixed', { intensity: 'moderate' }),
  test: kind('Benchmark test', 'mixed', hard('interval', 'test')),
  halfSimulation: kind('Half simulation', 'mixed', hard('compromised', 'simulation')),
  simulation: kind('Full simulation', 'mixed', hard('compromised', 'simulation')),
  racePace: kind('Race-pace touch', 'compromisedRun', hard('compromised')),
  shakeout: kind('Shakeout', 'run'),
  recovery: kind('Recovery', 'recovery'),
};

/** Rule 23: what a slot may ask for beyond its amounts. */
export const SLOT_FEATURES = {
  wallBallsAfterRun: 'Wall balls come straight after a run',
  ergIntervals: 'The erg work is intervals faster than race pace',
  findSled: 'The notes remind the athlete to find a sled to practise on',
};

export const isHardKind = (name) => SLOT_KINDS[name].intensity === 'hard';
export const isLongRun = (name) => name === 'longRun' || name === 'progressionRun';
export const isSimulation = (name) => name === 'simulation' || name === 'halfSimulation';
/** Whether its stations alternate with runs, as in the race. */
export const isRaceLike = (name) => SLOT_KINDS[name].zone === 'compromised';
export const isRunningType = (type) => type === 'run' || type === 'compromisedRun';
