import { memo } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import useTheme from '../../hooks/useTheme';
import ListRow from '../layout/ListRow';

/** The whole row is the control; the `Switch` only shows its state. */
const SwitchRow = ({ title, subtitle, isOn, onChange, testID }) => {
  const { colors } = useTheme();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      subtitle={subtitle}
      onPress={() => onChange(!isOn)}
      testID={testID}
      trailing={
        <View aria-hidden inert style={styles.indicator}>
          <Switch
            value={isOn}
            trackColor={{ false: colors.muted, true: colors.primary }}
            thumbColor={colors.onPrimary}
            activeThumbColor={colors.onPrimary}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });

export default memo(SwitchRow);
