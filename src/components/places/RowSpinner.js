import { memo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import useTheme from '../../hooks/useTheme';

/** Replaces the icon of a row whose title describes the pending operation. */
const RowSpinner = () => (
  <ActivityIndicator
    aria-hidden
    color={useTheme().colors.link}
    style={styles.spinner}
  />
);

const styles = StyleSheet.create({ spinner: { width: 22 } });

export default memo(RowSpinner);
