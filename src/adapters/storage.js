import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// A named database has an atomic `setMany`; the default export on iOS does not.
export const storage = createAsyncStorage('afterbell');
