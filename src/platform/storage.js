import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** Asynchronous string storage: `getItem`, `setItem` and `removeItem`. */
export const storage = createAsyncStorage('kinbell');
