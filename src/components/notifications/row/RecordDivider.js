import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../../hooks/createThemedStyles';
import Divider from '../../layout/Divider';
import AppText from '../../typography/AppText';

/** A labelled line between the records of an expanded row. */
const RecordDivider = ({ label, isHighlighted = false }) => {
  const styles = useStyles();
  return (
    <View style={styles.divider}>
      <AppText variant="badge" color={isHighlighted ? 'link' : 'muted'}>
        {label}
      </AppText>
      <Divider style={[styles.line, isHighlighted && styles.highlightedLine]} />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  divider: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  line: { flex: 1 },
  highlightedLine: { backgroundColor: colors.collected },
}));

export default memo(RecordDivider);
