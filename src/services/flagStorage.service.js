// The default store is used because, unlike one from createAsyncStorage, it excludes itself from iCloud backup.
import AsyncStorage from '@react-native-async-storage/async-storage';

export const flagStorage = {
    getItem: key => AsyncStorage.getItem(key),
    setItem: (key, value) => AsyncStorage.setItem(key, value),
    removeItem: key => AsyncStorage.removeItem(key),
    clear: () => AsyncStorage.clear(),
};
