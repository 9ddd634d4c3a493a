// The two AI functions served from the test's own process, on the emulators' Auth and Firestore.
// Here a test can read their logs, and 20 calls at once do not start 20 emulator processes.
import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { STAND_IN } from '../../dev/model/faults.js';
import { HOST, PROJECT_ID } from '../../dev/ports.js';
import '../../dev/seed.js';

export async function serveAiFunctions({ name = STAND_IN.name } = {}) {
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    MODEL_BASE_URL: STAND_IN.baseUrl,
    MODEL_NAME: name,
    MODEL_API_KEY: STAND_IN.apiKey,
  });
  const { generateBlock, coachChat } = await import('../../functions/src/index.js');
  const { auth } = await import('../../functions/src/admin.js');
  const functions = { generateBlock, coachChat };

  const server = createServer(async (request, response) => {
    request.rawBody = await buffer(request);
    request.body = JSON.parse(request.rawBody.toString() || '{}');
    functions[request.url.slice(1)](request, response);
  });
  await once(server.listen(0, HOST), 'listening');
  return {
    url: `http://${HOST}:${server.address().port}`,
    functions,
    auth,
    close: () => server.close().closeAllConnections(),
  };
}
