// Every local service listens at a fixed distance from the app's port, so the app can find them
// from its own address and two stacks can run side by side.

export const HOST = '127.0.0.1';
export const PROJECT_ID = 'demo-sledline';
export const REGION = 'us-central1';
export const SAMPLE_LOGIN = 'sam-sample';

const SERVICES = [
  'app',
  'auth',
  'firestore',
  'functions',
  'model',
  'hub',
  'logging',
  'firestoreSocket',
  'eventarc',
  'tasks',
];

export const portsBeside = (appPort) =>
  Object.fromEntries(SERVICES.map((service, offset) => [service, appPort + offset]));

export const PORTS = portsBeside(Number(process.env.SLEDLINE_PORT ?? 8400));
export const APP_URL = `http://${HOST}:${PORTS.app}`;
