import { BackHandler } from 'react-native';

// The sheet that a pin opens (react-native-actions-sheet) subscribes to Back,
// and react-native-web logs an error for each subscription.
BackHandler.addEventListener = () => ({ remove() {} });
