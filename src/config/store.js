import { Platform } from 'react-native';

// Each store's review rejects texts that name the other store.
export const STORE_NAME = Platform.OS === 'ios' ? 'App Store' : 'Google Play';
