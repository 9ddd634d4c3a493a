// A build's settings, for the emulators. Runs in the dev app and in Node.
import { PROJECT_ID, REGION } from './ports.js';

export const emulatorSettings = ({ host, ports }) => ({
  firebase: { apiKey: 'emulator', projectId: PROJECT_ID },
  functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${REGION}`,
  disclosure: { aiProvider: 'Example AI', privacyPolicyUrl: 'https://sledline.example/privacy' },
});
