// The entry: settings, then services, then stores, then the screens.
import { readSettings } from './src/config/settings.js';
import { createApp } from './src/createApp.js';
import { createServices } from './src/services/createServices.js';
import { createStores } from './src/stores/createStores.js';

const { settings, problems } = readSettings();
const importFirebase = () => import('./src/services/backend/openFirebase.js');
const stores = settings && createStores(createServices({ settings, importFirebase }));

export default createApp({ stores, problems });
