// Saves an import a part at a time, and keeps on this device what it takes to undo it.
import chunk from 'lodash/chunk.js';
import { receiptOf, RECEIPTS, undoChanges } from '../domain/imports/undoImport.js';

const MOST_RECEIPTS = 5;
const AT_ONCE = 150;

export function createImporter({ services, records, drafts }) {
  const receipts = () => drafts.getState().read(RECEIPTS) ?? [];

  function keep(list) {
    drafts.getState().write(RECEIPTS, list.slice(0, MOST_RECEIPTS));
    drafts.getState().flush();
  }

  async function undo(receiptId) {
    const receipt = receipts().find(({ id }) => id === receiptId);
    if (!receipt) return;
    await records.getState().commit(undoChanges(receipt, records.getState()));
    keep(receipts().filter(({ id }) => id !== receiptId));
  }

  /**
   * Resolves to the id of its receipt. If `goOn({ done, total })` answers false it resolves to null,
   * and if a save fails it rejects; either way nothing is left of it.
   */
  async function save(changes, { title, goOn = () => true }) {
    const { commit } = records.getState();
    const about = { id: services.newId(), at: services.now(), title };
    const earlier = receipts();
    const inverses = [];
    let whole = false;
    try {
      for (const [index, some] of chunk(changes, AT_ONCE).entries()) {
        if (!(await goOn({ done: index * AT_ONCE, total: changes.length }))) return null;
        inverses.push(...(await commit(some)));
        keep([{ ...about, ...receiptOf(inverses) }, ...earlier]);
      }
      whole = true;
      return about.id;
    } finally {
      if (!whole) await undo(about.id);
    }
  }

  return { save, undo };
}
