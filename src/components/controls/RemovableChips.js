import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import Chip from './Chip';

/** `onRemove` receives an index, because `labels` can repeat. */
const RemovableChips = ({ labels, onRemove }) => {
  const styles = useStyles();
  return (
    labels.length > 0 && (
      <View style={styles.chips}>
        {labels.map((label, index) => (
          <Chip
            key={index}
            isSelected
            label={label}
            aria-label={`Remove ${label}`}
            trailingIcon={X}
            onPress={() => onRemove(index)}
          />
        ))}
      </View>
    )
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
}));

export default memo(RemovableChips);
