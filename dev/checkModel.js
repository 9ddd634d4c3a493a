// `npm run check-model`: tries the configured model, and says what failed and what to change.
import { checkModel } from './eval/modelCheck.js';
import { STAND_IN } from './model/faults.js';
import { startStandIn } from './model/standIn.js';
import { modelFromEnvironment } from './stack/backend.js';

async function checkStandIn() {
  console.log('Set MODEL_BASE_URL, MODEL_NAME and MODEL_API_KEY to check a real model.');
  const { baseUrl, close } = await startStandIn();
  const name = process.env.MODEL_NAME || STAND_IN.name;
  return checkModel({ ...STAND_IN, baseUrl, name }, { say: console.log }).finally(close);
}

const configured = await modelFromEnvironment();
const works = await (configured ? checkModel(configured, { say: console.log }) : checkStandIn());
process.exitCode = works ? 0 : 1;
