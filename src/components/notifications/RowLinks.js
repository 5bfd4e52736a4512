import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../domain/formatCount';
import createThemedStyles from '../../hooks/createThemedStyles';
import RowLink from './RowLink';
import { TEXT_INSET } from './rowMetrics';

/** The links that expand a row, page its earlier records and collapse it. */
const RowLinks = ({ row, expansion, actions }) => {
  const styles = useStyles();
  const hiddenCount = row.earlierCount - (expansion?.earlierLimit ?? 0);
  return (
    <View style={styles.links}>
      {(!expansion || hiddenCount > 0) && (
        <RowLink
          label={
            hiddenCount > 0
              ? `${formatNumber(hiddenCount)} earlier`
              : 'Show all'
          }
          icon={ChevronDown}
          accessibilityState={{ expanded: false }}
          onPress={() => actions.expandRow(row)}
        />
      )}
      {expansion && (
        <RowLink
          label="Show less"
          icon={ChevronUp}
          accessibilityState={{ expanded: true }}
          onPress={() => actions.collapseRow(row)}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  // The touch targets overlap the row, which keeps the labels near its text.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -spacing.xl,
    marginStart: TEXT_INSET,
    pointerEvents: 'box-none',
  },
}));

export default memo(RowLinks);
