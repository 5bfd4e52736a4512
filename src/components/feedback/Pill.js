import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import useTheme from '../../hooks/useTheme';
import { TONES } from '../../theme';
import AppText from '../typography/AppText';

/** A status label. `tone` is a key of `TONES`. */
const Pill = ({ label, tone = 'info', testID }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, background } = TONES[tone];
  return (
    <View
      style={[styles.pill, { backgroundColor: colors[background] }]}
      testID={testID}
    >
      <AppText variant="badge" color={foreground}>
        {label}
      </AppText>
    </View>
  );
};

const useStyles = createThemedStyles(({ radius }) => ({
  pill: {
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
}));

export default memo(Pill);
