import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { View } from 'react-native';
import createThemedStyles from '../../hooks/createThemedStyles';
import Chip from './Chip';
import useRemovalGaps from './useRemovalGaps';

/**
 * `onRemove` receives an index, because `labels` can repeat. The optional
 * `renderLeading(label)` returns the element before a label.
 */
const RemovableChips = ({ labels, renderLeading, onRemove }) => {
  const styles = useStyles();
  const items = useRemovalGaps(labels, onRemove);
  return (
    items.length > 0 && (
      <View style={styles.chips}>
        {items.map(({ label, isRemoved, removeItem }, index) => (
          <Chip
            key={index}
            isSelected
            label={label}
            leading={renderLeading?.(label)}
            aria-label={`Remove ${label}`}
            aria-hidden={isRemoved}
            disabled={isRemoved}
            trailingIcon={X}
            onPress={removeItem}
            style={isRemoved && styles.removed}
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
  // A transform keeps the chip's space in the layout.
  removed: { transform: [{ scale: 0 }] },
}));

export default memo(RemovableChips);
