import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

/** A screen that depends on neither the store nor the navigator. */
const StatusScreen = ({ children }) => (
  <SafeAreaView style={styles.screen}>
    <ScrollView contentContainerStyle={styles.content}>{children}</ScrollView>
  </SafeAreaView>
);

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});

export default memo(StatusScreen);
