// The device's key-value storage.
import AsyncStorage from '@react-native-async-storage/async-storage';

export const claimStorage = () => AsyncStorage;
