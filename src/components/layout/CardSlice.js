import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import Divider from './Divider';

/** One item of a virtualized list whose items together look like a card. */
const CardSlice = ({ isFirst, isLast, style, children }) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.slice,
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
    >
      {!isFirst && <Divider style={styles.divider} />}
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radius, spacing }) => ({
  slice: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
  },
  last: {
    marginBottom: spacing.md,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  divider: { marginHorizontal: spacing.lg },
}));

export default memo(CardSlice);
