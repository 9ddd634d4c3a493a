// Cautious one-rep maxes in kg, for an athlete whose lifts are not known. They are our own judgement.

/** A man who has raced and lifts. Lifts of one `family` rise and fall together. */
const lift = (family, maxKg, values) => ({ family, maxKg, ...values });
const PER_HAND = { perHand: true };

export const STARTING_LIFTS = {
  backSquat: lift('legs', 75),
  frontSquat: lift('legs', 60),
  gobletSquat: lift('legs', 32),
  sandbagSquat: lift('legs', 36),
  splitSquat: lift('legs', 16, PER_HAND),
  gobletLunge: lift('legs', 22),
  deadlift: lift('legs', 95),
  trapBarDeadlift: lift('legs', 100),
  romanianDeadlift: lift('legs', 60),
  kettlebellSwing: lift('legs', 24),
  overheadPress: lift('arms', 38),
  pushPress: lift('arms', 48),
  benchPress: lift('arms', 58),
  floorPress: lift('arms', 22, PER_HAND),
  bentOverRow: lift('arms', 55),
  dumbbellRow: lift('arms', 32, PER_HAND),
  thruster: lift('arms', 12, PER_HAND),
};

export const STARTING_SHARES = {
  newLifter: 0.65,
  level: { first: 0.85, raced: 1, competitive: 1.2 },
  women: { legs: 0.62, arms: 0.55 },
};

/** Mixed Doubles does not say who is lifting, so it starts from the lighter loads. */
export const MENS_DIVISIONS = ['openMen', 'proMen', 'doublesMen', 'proDoublesMen'];
