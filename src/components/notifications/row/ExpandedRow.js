import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { formatNumber } from '../../../domain/formatCount';
import { getRecordTitle } from '../../../domain/inbox/recordText';
import { getExpandedRecords } from '../../../domain/inbox/rowExpansion';
import createThemedStyles from '../../../hooks/createThemedStyles';
import ExpandedRecords from './ExpandedRecords';
import RowHeader from './RowHeader';
import RowLink from './RowLink';
import { TEXT_INSET } from './rowMetrics';
import RowPressable from './RowPressable';

const ExpandedRow = ({ row, expansion, actions, now, words }) => {
  const styles = useStyles();
  const { hiddenEarlierCount, hiddenNewCount, ...records } = useMemo(
    () => getExpandedRecords(row, expansion),
    [expansion, row],
  );
  const title = { kind: 'title', text: getRecordTitle(row.record) };
  return (
    <>
      <RowPressable row={row} actions={actions}>
        <RowHeader row={row} title={title} now={now} words={words} />
        <ExpandedRecords {...records} row={row} now={now} words={words} />
      </RowPressable>
      <View style={styles.links}>
        {hiddenEarlierCount > 0 && (
          <RowLink
            label={`${formatNumber(hiddenEarlierCount)} earlier`}
            icon={Clock}
            onPress={() => actions.showEarlierRecords(row)}
          />
        )}
        {hiddenNewCount > 0 && (
          <RowLink
            label={`${formatNumber(hiddenNewCount)} newer`}
            icon={ChevronDown}
            onPress={() => actions.showNewerRecords(row)}
          />
        )}
        <RowLink
          label="Show less"
          icon={ChevronUp}
          accessibilityState={{ expanded: true }}
          onPress={() => actions.collapseRow(row)}
          style={styles.collapseLink}
        />
      </View>
    </>
  );
};

const useStyles = createThemedStyles(({ spacing }) => ({
  // The touch targets overlap the row's padding, which keeps the labels near its text.
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -spacing.lg,
    marginStart: TEXT_INSET,
  },
  collapseLink: { marginStart: 'auto' },
}));

export default memo(ExpandedRow);
