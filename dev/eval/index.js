// `npm run eval`: scores generated blocks and chat answers from the configured model.
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createModel } from '../../functions/src/ai/provider.js';
import { STAND_IN } from '../model/faults.js';
import { modelFromEnvironment } from '../stack/backend.js';
import { answers, startInBackground, stopAll, waitUntil } from '../stack/processes.js';
import { evalBlocks } from './blocks.js';
import { evalChat } from './chat.js';

async function startStandIn() {
  console.log('No model is configured. The stand-in’s figures measure our pipeline, not a model.');
  const name = 'The stand-in model';
  if (!(await answers(STAND_IN.baseUrl))) {
    startInBackground(['node', 'dev/model/server.js'], {
      name,
      log: path.join(tmpdir(), 'sledline-eval-model.log'),
      env: { STAND_IN_TOKENS_PER_SEC: '50000' },
    });
    await waitUntil(name, () => answers(STAND_IN.baseUrl));
  }
  return STAND_IN;
}

const model = createModel((await modelFromEnvironment()) ?? (await startStandIn()));
await evalBlocks({ model });
await evalChat({ model });
await stopAll();
