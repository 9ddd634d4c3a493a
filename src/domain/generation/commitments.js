// The fixed sessions and other races that a block is planned around, as planned sessions.
import isMatch from 'lodash/isMatch.js';
import pick from 'lodash/pick.js';

const STATED = ['date', 'title', 'type', 'minutes', 'intensity'];

export const isCommitment = ({ fixed, purpose }) => Boolean(fixed) || purpose === 'race';

/** An outline's commitments. Their ids are derived, so two devices add the same ones. */
export const commitmentSessions = ({ commitments }, block) =>
  commitments.map((commitment) => {
    const order = commitments.filter(({ date }) => date === commitment.date).indexOf(commitment);
    const id = `${block.id}-${commitment.purpose}${order}-${commitment.date}`;
    return { ...commitment, id, blockId: block.id, order };
  });

/** Whether the athlete's answers no longer hold this fixed session, which they never changed by hand. */
export const isCalledOff = (session, wanted) =>
  !session.edited && !wanted.some((each) => isMatch(session, pick(each, STATED)));

const standsFor = (session, { id, date, purpose, title }) =>
  session.id === id ||
  (session.date === date &&
    (purpose === 'race' ? session.purpose === 'race' : session.title === title));

export const lackedBy = (sessions, wanted) =>
  wanted.filter((each) => !sessions.some((session) => standsFor(session, each)));
