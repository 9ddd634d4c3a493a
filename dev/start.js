// `npm start`: the whole of Sledline on this computer.
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { seedSampleAthlete } from './athletes/seedSample.js';
import { APP_URL, HOST, PORTS } from './ports.js';
import { startLiveApp } from './stack/app.js';
import { modelFromEnvironment, startBackend } from './stack/backend.js';

const { sample, lan } = parseArgs({
  options: { sample: { type: 'boolean' }, lan: { type: 'boolean' } },
}).values;

const model = await modelFromEnvironment();
console.log(`Starting the emulators, with ${model?.name ?? 'a stand-in'} as the model…`);
await startBackend({ lasting: true, host: lan ? '0.0.0.0' : HOST, model });
if (sample) await seedSampleAthlete();
console.log('Building the app…');
await startLiveApp({ entry: sample ? 'sample' : 'local', lan });

console.log(`Sledline is ready at ${APP_URL}`);
if (lan) {
  for (const { address, family, internal } of Object.values(networkInterfaces()).flat()) {
    if (family !== 'IPv4' || internal) continue;
    const place = `${address}:${PORTS.app}`;
    console.log(`On your phone: exp://${place} in Expo Go, or http://${place} in a browser`);
  }
}
