// Neighbours in a list that belong together.

/** Splits a list into runs. An entry goes on the run before it if it `joins(entry, first)` of that run. */
export function runsOf(list, joins) {
  const runs = [];
  for (const entry of list) {
    const run = runs.at(-1);
    if (run && joins(entry, run[0])) run.push(entry);
    else runs.push([entry]);
  }
  return runs;
}
