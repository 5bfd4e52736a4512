import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo } from 'react';
import { View } from 'react-native';
import Touchable from '../../components/controls/Touchable';
import RowAvatar from '../../components/notifications/row/RowAvatar';
import { ROW_PADDING } from '../../components/notifications/row/rowMetrics';
import AppText from '../../components/typography/AppText';
import Icon from '../../components/typography/Icon';
import { formatAppLabel } from '../../domain/apps';
import { formatNumber } from '../../domain/formatCount';
import { PREVIEW_ROW_COUNT } from '../../domain/inbox/listItems';
import { formatRecentTitles } from '../../domain/inbox/recordText';
import { getGroupApp } from '../../domain/inbox/rowGroups';
import createThemedStyles from '../../hooks/createThemedStyles';
import GroupMenuButton from './GroupMenuButton';

/** An app's line under "Earlier", which shows and hides its read rows. */
const EarlierHeader = ({ section, actions }) => {
  const styles = useStyles();
  const { group, rows, rowLimit } = section;
  const isExpanded = rowLimit > 0;
  return (
    <View style={[styles.header, isExpanded && styles.expandedHeader]}>
      <Touchable
        testID={`inbox-earlier-${group.id}`}
        aria-expanded={isExpanded}
        onPress={() =>
          actions.setRowLimit(section, isExpanded ? 0 : PREVIEW_ROW_COUNT)
        }
        style={styles.toggle}
      >
        <RowAvatar row={rows[0]} />
        <View style={styles.labels}>
          <AppText variant="strong" numberOfLines={1}>
            {formatAppLabel(getGroupApp(group))}
          </AppText>
          <AppText variant="caption" color="muted" numberOfLines={1}>
            {formatRecentTitles(rows)}
          </AppText>
        </View>
        <AppText color="muted">{formatNumber(rows.length)}</AppText>
        <Icon
          icon={isExpanded ? ChevronUp : ChevronDown}
          size={18}
          style={styles.chevron}
        />
      </Touchable>
      <GroupMenuButton group={group} actions={actions} />
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  header: { flexDirection: 'row' },
  expandedHeader: { backgroundColor: colors.background },
  toggle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.lg,
    paddingVertical: ROW_PADDING,
  },
  labels: { flex: 1 },
  chevron: { marginStart: -spacing.sm },
}));

export default memo(EarlierHeader);
