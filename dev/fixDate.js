// Loaded before a test or a tour, so that it plays on the same Friday morning whenever it is run.
import { shiftClock } from './clock.js';

shiftClock(new Date('2027-01-08T09:00') - Date.now());
