import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Chip from '../../components/controls/Chip';

/** Pressing the selected chip returns to all apps, whose `packageName` is null. */
const AppChip = ({ packageName, appLabel, isSelected, onChange }) => (
  <Chip
    role="radio"
    label={appLabel}
    isSelected={isSelected}
    onPress={() => onChange({ packageName: isSelected ? null : packageName })}
    style={styles.chip}
  />
);

const styles = StyleSheet.create({ chip: { maxWidth: 200 } });

export default memo(AppChip);
