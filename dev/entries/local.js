// The entry of `npm start`.
import { Dimensions } from 'react-native';
import { createDevApp } from './createDevApp.js';

// The large-text tour gives a browser the text size that a phone would report.
if (globalThis.tourFontScale) Dimensions.get('window').fontScale = globalThis.tourFontScale;

export default createDevApp({ login: 'alex' });
