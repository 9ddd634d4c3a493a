// The entry of `npm start`.
import { createDevApp } from './createDevApp.js';

export default createDevApp({ login: 'alex' });
