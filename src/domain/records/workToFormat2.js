// Format 1 copied a group onto each of its items, and said which run of a race one was in its note.

const RACE_RUN = /^Run ([1-8])$/;

/** A planned or logged session of format 1, with its work as format 2 stores it. */
export function workToFormat2(session) {
  const groups = [];
  const isRace = session.items[0]?.exerciseId === 'race';
  const items = session.items.map(({ group, ...item }, place) => {
    // Only neighbours shared a group, and each was counted by its own copy of the rounds.
    const above = session.items[place - 1]?.group;
    if (group && (group.id !== above?.id || group.rounds !== above.rounds)) {
      groups.push({ ...group, id: `g${groups.length + 1}`, kind: 'rounds' });
    }
    const raceRun = isRace && item.exerciseId === 'run' && RACE_RUN.exec(item.note)?.[1];
    return {
      ...item,
      ...(group && { groupId: groups.at(-1).id }),
      ...(raceRun && { raceRun: Number(raceRun), note: '' }),
    };
  });
  return { ...session, items, groups };
}
