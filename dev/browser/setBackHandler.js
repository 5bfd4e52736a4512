import { BackHandler } from 'react-native';

// A browser has no Back key, and react-native-web logs an error per subscription.
BackHandler.addEventListener = () => ({ remove() {} });
