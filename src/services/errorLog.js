// The one place that failures are reported to. They stay on the device until the athlete shares them.
import isEqual from 'lodash/isEqual.js';
import noop from 'lodash/noop.js';
import * as v from 'valibot';
import { describeFailure } from '../domain/sync/failures.js';
import { createSerialQueue } from '../utils/tasks.js';
import { KEY_PREFIX } from './deviceCopy.js';
import { storedJson } from './deviceValues.js';

const KEY = `${KEY_PREFIX}errors`;
const MOST_KEPT = 30;

const Reports = storedJson(
  v.array(v.object({ failure: v.unknown(), count: v.number(), lastAt: v.number() })),
);

export function createErrorLog({ storage, now }) {
  const inTurn = createSerialQueue();
  const watchers = new Set();
  const read = async () => v.parse(Reports, await storage.getItem(KEY)) ?? [];
  // There is nowhere left to report that a report could not be kept.
  const quietly = (task) => inTurn(task).catch(noop);
  const tell = (reports) => watchers.forEach((watcher) => watcher(reports));

  return {
    /** `where` is a word of the app's own, such as 'sync'. A repeat is counted, not listed again. */
    report: (where, error) =>
      quietly(async () => {
        const failure = { where, ...describeFailure(error) };
        const reports = await read();
        const same = reports.find((report) => isEqual(report.failure, failure));
        const latest = { failure, count: (same?.count ?? 0) + 1, lastAt: now() };
        const kept = [latest, ...reports.filter((report) => report !== same)].slice(0, MOST_KEPT);
        await storage.setItem(KEY, JSON.stringify(kept));
        tell(kept);
      }),

    /** Newest first. */
    list: () => inTurn(read),
    clear: () => quietly(() => storage.removeItem(KEY).then(() => tell([]))),

    /** `watcher` hears the list now and after each change. Returns the function that stops it. */
    watch(watcher) {
      watchers.add(watcher);
      quietly(() => read().then(tell));
      return () => void watchers.delete(watcher);
    },
  };
}
