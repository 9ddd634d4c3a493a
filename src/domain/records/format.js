// The format of everything that is stored. Raise it once for each release that adds a field or a choice.

export const FORMAT = 2;
