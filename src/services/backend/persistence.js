// Where Firebase Auth keeps the signed-in user on a phone.
import AsyncStorage from '@react-native-async-storage/async-storage';
// eslint-disable-next-line import/named -- only the SDK's React Native build exports it
import { getReactNativePersistence } from 'firebase/auth';

export const persistence = getReactNativePersistence(AsyncStorage);
