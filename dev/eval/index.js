// `npm run eval`: scores generated blocks and chat answers from the configured model, or else from
// the stand-in as each kind of server. It fails if a session is missing or an answer is wrong.
import noop from 'lodash/noop.js';
import { createCaller } from '../../functions/src/ai/caller.js';
import { createModel } from '../../functions/src/ai/provider.js';
import { STAND_IN } from '../model/faults.js';
import { SERVERS } from '../model/servers.js';
import { startStandIn } from '../model/standIn.js';
import { modelFromEnvironment } from '../stack/backend.js';
import { evalBlocks } from './blocks.js';
import { evalChat } from './chat.js';

// Against the stand-in, a second's wait takes this long.
const SHORT_SECOND_MS = 5;

async function evaluate(settings, { options, inDetail }) {
  const model = createModel(settings);
  const newCaller = () => createCaller(model, options);
  const results = [await evalBlocks(newCaller), await evalChat(newCaller)];
  for (const { isWhole, print } of results) {
    if (inDetail || !isWhole) print();
    if (!isWhole) process.exitCode = 1;
  }
  return Object.assign({}, ...results.map(({ total }) => total));
}

async function evaluateStandIns(names) {
  console.log('No model is configured. The stand-in’s figures measure our pipeline, not a model.');
  const { baseUrl, close } = await startStandIn({
    callsPerMinute: 20,
    minuteMs: 60 * SHORT_SECOND_MS,
  });
  const options = { log: noop, waits: { retryMs: SHORT_SECOND_MS } };
  const table = {};
  for (const name of names) {
    const inDetail = name === names[0];
    table[name] = await evaluate({ ...STAND_IN, baseUrl, name }, { options, inDetail });
  }
  console.table(table, ['sessions', 'after correction', 'right', 'wrong cards']);
  close();
}

const configured = await modelFromEnvironment();
if (configured) await evaluate(configured, { inDetail: true });
else await evaluateStandIns([process.env.MODEL_NAME || Object.keys(SERVERS)].flat());
