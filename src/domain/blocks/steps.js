// Rounding to the amounts that a coach would write down.

export const toStep = (amount, step) => Math.round(amount / step) * step;
