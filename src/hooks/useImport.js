// An import from its first file to its save.
import { useEffect, useRef, useState } from 'react';
import { unitsUnsaid } from '../domain/imports/checkedLogs.js';
import { IMPORT_LIMITS } from '../domain/imports/limits.js';
import { planImport } from '../domain/imports/planImport.js';
import { describeChanges } from '../domain/imports/wording.js';
import { readFiles } from '../domain/imports/readFile.js';
import { KINDS } from '../domain/records/schemas.js';
import { useNotice, useShowFailure } from './useNotice.js';
import { useStores } from './useStores.js';
import { useToday } from './useToday.js';

const letTheScreenDraw = () => new Promise((resolve) => setTimeout(resolve));

/** Gives `undo(receiptId)`. */
export function useUndoImport() {
  const { importer } = useStores();
  const notify = useNotice();
  const showFailure = useShowFailure();
  return (receiptId) =>
    importer.undo(receiptId).then(() => notify({ message: 'Import undone' }), showFailure);
}

/** There is a `plan` once files are read, and `work`, { verb, done, total }, while it reads or saves. */
export function useImport() {
  const { records, importer, pickFiles, now } = useStores();
  const today = useToday();
  const notify = useNotice();
  const showFailure = useShowFailure();
  const undo = useUndoImport();
  const [readings, setReadings] = useState(null);
  const [choices, setChoices] = useState({});
  const [work, setWork] = useState(null);
  const wanted = useRef(false);
  const cancel = () => {
    wanted.current = false;
  };
  useEffect(() => cancel, []);

  const planFor = (stored) => planImport(readings, { ...choices, records: stored, today });
  const plan = readings && planFor(choices.records);

  /** Resolves to what the task gives, or to null if it was cancelled or failed. */
  async function run(verb, task) {
    wanted.current = true;
    const outcome = await task(async (progress) => {
      setWork({ verb, ...progress });
      await letTheScreenDraw();
      return wanted.current;
    }).catch(showFailure);
    setWork(null);
    return outcome;
  }

  const pick = () =>
    run('Reading', async (goOn) => {
      const files = await pickFiles({ multiple: true, mostBytes: IMPORT_LIMITS.archiveBytes });
      const read = await readFiles(
        files.map(({ name, bytes }) => ({ name, read: () => bytes })),
        goOn,
      );
      if (read.length === 0 || !wanted.current) return;
      const stored = records.getState();
      setChoices({ records: stored, now: now(), withSetup: stored.loggedSessions.size === 0 });
      setReadings(read);
    });

  /** Resolves to whether it was saved. It is planned afresh if another device has changed anything. */
  const save = () =>
    run('Saving', async (goOn) => {
      const stored = records.getState();
      const isCurrent = KINDS.every((kind) => stored[kind] === choices.records[kind]);
      const { changes } = isCurrent ? plan : planFor(stored);
      const title = describeChanges(changes);
      const receiptId = await importer.save(changes, { title, goOn });
      if (!receiptId) return false;
      notify({
        message: `Imported ${title}`,
        action: { label: 'Undo', onPress: () => undo(receiptId) },
      });
      setReadings(null);
      return true;
    });

  return {
    plan,
    unitsToAsk: readings && unitsUnsaid(readings),
    choices,
    work,
    pick,
    save,
    cancel,
    startOver: () => setReadings(null),
    setWithSetup: (withSetup) => setChoices({ ...choices, withSetup }),
    /** Sets one of the `units`, `names` or `answers` that `planImport` takes. */
    choose: (part, key, value) =>
      setChoices({ ...choices, [part]: { ...choices[part], [key]: value } }),
  };
}
