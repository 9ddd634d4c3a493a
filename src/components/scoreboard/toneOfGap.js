// The colour of seconds lost or gained.

export const toneOfGap = (sec) => (sec > 0 ? 'behind' : 'ahead');
