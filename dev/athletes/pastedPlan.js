// A plan as a coach might send it.
import range from 'lodash/range.js';

const weekOf = (number) => {
  const size = number % 4 === 0 ? 0 : Math.ceil(number / 3);
  return `Week ${number}
Mon: Easy run ${5 + size} km
Tue: Strength
Back squat 4x5 @ 80kg
Walking lunges 3x20
Wed: Rest
Thu: Run and wall balls
${4 + Math.floor(size / 2)} rounds
800m run
25 wall balls 9/6 kg
Sat: Long run ${8 + size} km`;
};

/** Four sessions a week. */
export const pastedPlan = (weeks) => ['Club plan', ...range(1, weeks + 1).map(weekOf)].join('\n\n');
