// Where Firebase Auth keeps the signed-in user in a browser.
export { browserLocalPersistence as persistence } from 'firebase/auth';
